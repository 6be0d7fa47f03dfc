import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function FeedbackLayout({
  heading,
  subheading,
  children,
  ...screenProps
}) {
  return (
    <Screen
      header={<ScreenHeader isModal title={t('feedback.title')} />}
      {...screenProps}
    >
      {heading ? (
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {heading}
          </Text>
          <Text color="textMuted">{subheading}</Text>
        </View>
      ) : null}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.hair, paddingHorizontal: spacing.tight },
});
