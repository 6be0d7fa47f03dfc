import { StyleSheet, View } from 'react-native';

import { Markdown } from '../../components/markdown/Markdown';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useServices } from '../../data/AppProvider';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function LegalScreen({ route }) {
  const { supportEmail } = useServices().config;
  const { title, heading, paragraphs } = t(
    `account.legal.${route.params.documentName}`,
    {
      returnObjects: true,
      supportEmail,
    },
  );

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <View style={styles.page}>
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Markdown source={paragraphs.join('\n\n')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.medium, padding: spacing.tight },
});
