import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { StatusBar, View } from 'react-native';

import { t } from '../i18n';
import { createThemedStyles, spacing, useTheme } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function CrashNotice({ onRetry }) {
  const { isDark } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const useStyles = createThemedStyles(colors => ({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.background,
  },
}));
