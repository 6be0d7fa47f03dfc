import { StyleSheet, View } from 'react-native';

import { Logo } from '../../components/drawings/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { SyncBanner } from '../../components/SyncBanner';
import { Text } from '../../components/Text';
import { useServices } from '../../data/AppProvider';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AboutCard } from './AboutCard';
import { AccountCard } from './AccountCard';
import { FeatureCard } from './FeatureCard';
import { ProfileCard } from './ProfileCard';
import { RejectedRecords } from './RejectedRecords';
import { SyncStatusCard } from './SyncStatusCard';

export function SettingsScreen({ navigation }) {
  const { config } = useServices();

  return (
    <Screen header={<ScreenHeader title={t('account.title')} />}>
      <ProfileCard onEdit={() => navigation.navigate('Profile')} />
      <SectionLabel label={t('account.sections.sync')} />
      <SyncBanner />
      <SyncStatusCard />
      <RejectedRecords />
      <SectionLabel label={t('account.sections.features')} />
      <FeatureCard />
      <SectionLabel label={t('account.sections.about')} />
      <AboutCard />
      <SectionLabel label={t('account.sections.account')} />
      <AccountCard />
      <View style={styles.version}>
        <Logo size={36} />
        <Text variant="caption" color="textMuted">
          {t('account.version', { version: config.appVersion })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: {
    alignItems: 'center',
    gap: spacing.small,
    marginTop: spacing.gutter,
  },
});
