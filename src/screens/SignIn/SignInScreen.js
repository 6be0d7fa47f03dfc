import UserX from 'lucide-react-native/icons/user-x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { BikeDrawing } from '../../components/drawings/BikeDrawing';
import { Landscape } from '../../components/drawings/Landscape';
import { Logo } from '../../components/drawings/Logo';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import {
  useOfflineCopyStore,
  useServices,
  useSessionStore,
} from '../../data/AppProvider';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { HeroTheme, spacing } from '../../theme';

const LEGAL_DOCUMENTS = ['terms', 'privacy'];

export function SignInScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const { identity } = useServices();
  const sessionStore = useSessionStore();
  const { hasDeletionNotice } = useStore(useOfflineCopyStore());

  const [signIn, isSigningIn] = useAction(async () => {
    const result = await identity.requestCredential();
    if (result) {
      await sessionStore.signIn(result);
    }
  });

  return (
    <HeroTheme>
      <ScreenFrame>
        <ScrollView bounces={false} contentContainerStyle={styles.page}>
          <View
            style={[styles.scene, { paddingTop: insets.top + spacing.section }]}
          >
            <Landscape />
            <View style={styles.brand}>
              <Logo size={38} />
              <Text variant="heading">{t('common.appName')}</Text>
            </View>
            <BikeDrawing style={styles.bike} />
          </View>
          <View
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.tight },
            ]}
          >
            <Text role="heading" variant="display">
              {t('signIn.headline')}
            </Text>
            <View style={styles.message}>
              {hasDeletionNotice ? (
                <Notice
                  icon={UserX}
                  tone="neutral"
                  title={t('signIn.accountDeleted.title')}
                  message={t('signIn.accountDeleted.message')}
                />
              ) : (
                <Text variant="reading" color="textMuted">
                  {t('signIn.pitch')}
                </Text>
              )}
            </View>
            <identity.SignInButton isDisabled={isSigningIn} onPress={signIn} />
            <Button
              variant="plain"
              label={t('signIn.browseGuides')}
              onPress={() => navigation.navigate('Tabs', { screen: 'KnowHow' })}
            />
            <View style={styles.legal}>
              {LEGAL_DOCUMENTS.map(documentName => (
                <TextButton
                  key={documentName}
                  label={t(`signIn.${documentName}`)}
                  color="textMuted"
                  onPress={() => navigation.navigate('Legal', { documentName })}
                />
              ))}
            </View>
          </View>
        </ScrollView>
      </ScreenFrame>
    </HeroTheme>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  scene: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.gutter,
    paddingHorizontal: spacing.section,
    paddingBottom: spacing.gutter,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  bike: { width: '100%' },
  content: {
    gap: spacing.tight,
    paddingHorizontal: spacing.section,
    paddingTop: spacing.large,
  },
  message: { marginTop: spacing.small, marginBottom: spacing.section },
  legal: { flexDirection: 'row', justifyContent: 'center', gap: spacing.large },
});
