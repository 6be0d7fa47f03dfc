import { StatusBar, View } from 'react-native';

import { Logo } from '../../components/drawings/Logo';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme';

/** Continues the native launch screen while the stored session and records load. */
export function LaunchScreen() {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}
    >
      <StatusBar barStyle="light-content" />
      <Logo size={96} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.hero,
  },
}));
