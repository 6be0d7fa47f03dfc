import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

function HeaderRow({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.row, { paddingTop: insets.top + spacing.small }]}>
      {children}
    </View>
  );
}

/** The header of a pushed screen. `isModal` shows a close button in place of the back button. */
export function ScreenHeader({ title, isModal = false, action }) {
  const navigation = useNavigation();

  return (
    <HeaderRow>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </HeaderRow>
  );
}

/** The large title of a tab, with its buttons as children. */
export function TabHeader({ title, children }) {
  return (
    <HeaderRow>
      <Text
        role="heading"
        variant="title"
        style={[styles.title, styles.largeTitle]}
      >
        {title}
      </Text>
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gap,
  },
  title: { flex: 1 },
  largeTitle: {
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.tight,
  },
  action: { minWidth: sizes.touchTarget },
});
