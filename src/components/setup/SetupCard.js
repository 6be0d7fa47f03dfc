import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { describeClickOrigins } from '../../i18n/format';
import { createThemedStyles, sizes, spacing, TONES } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { AdjustValueSheet } from './AdjustValueSheet';
import { SetupValues } from './SetupValues';

/**
 * A rider's setup under the heading in `children`. Each value opens a sheet
 * that adjusts it. A `preview` (`{label, changes, tone, footnote}`) makes the
 * card read-only and highlights the changes.
 */
export function SetupCard({ bike, setup, preview, children }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const [adjustedFieldName, setAdjustedFieldName] = useState(null);

  function openEditor() {
    navigation.navigate('SetupEditor', { bikeId: bike.id, setupId: setup.id });
  }

  return (
    <Card style={styles.card}>
      {children}
      <SetupValues
        bike={bike}
        setup={setup}
        changes={preview?.changes}
        tone={preview?.tone}
        onPressField={preview ? undefined : setAdjustedFieldName}
      />
      {preview?.footnote}
      <View style={styles.footer}>
        <View style={styles.captions}>
          {preview ? (
            <Text
              variant="captionStrong"
              color={TONES[preview.tone].foreground}
            >
              {preview.label}
            </Text>
          ) : null}
          <Text variant="caption" color="textMuted">
            {describeClickOrigins(setup)}
          </Text>
        </View>
        {preview ? null : (
          <TextButton
            label={t('common.edit')}
            onPress={openEditor}
            style={styles.editButton}
          />
        )}
      </View>
      {adjustedFieldName ? (
        <AdjustValueSheet
          bike={bike}
          setup={setup}
          fieldName={adjustedFieldName}
          onClose={() => setAdjustedFieldName(null)}
        />
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingBottom: spacing.tight },
  footer: {
    minHeight: sizes.touchTarget + spacing.tight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  editButton: { alignItems: 'flex-end' },
  captions: { flex: 1, paddingVertical: spacing.tight },
}));
