import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionSheet } from '../../components/form/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeClickOrigins } from '../../i18n/format';
import { sizes, spacing, useTheme } from '../../theme';
import { describeSetup } from './describeSetup';

/** Shows `selectedSetup`, and opens a sheet to pick another of `setups`. `onChange` gets its id. */
export function SetupPicker({ label, setups, selectedSetup, onChange }) {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${label}, ${selectedSetup.name}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.picker}
      >
        <View style={styles.text}>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          <Text variant="numericSmall">{selectedSetup.name}</Text>
          <Text variant="caption" color="textMuted">
            {describeClickOrigins(selectedSetup)}
          </Text>
        </View>
        <ChevronDown size={sizes.icon} color={colors.textMuted} />
      </Touchable>
      {isSheetOpen ? (
        <OptionSheet
          title={label}
          options={setups.map(setup => ({
            value: setup.id,
            title: setup.name,
            subtitle: describeSetup(setup),
          }))}
          value={selectedSetup.id}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingRight: spacing.medium,
  },
  text: { flex: 1, gap: spacing.hair },
});
