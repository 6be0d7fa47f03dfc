import { View } from 'react-native';

import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { t } from '../i18n';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../theme';

function TabButton({
  options: { title, tabBarIcon: Icon, tabBarBadge: dueTaskCount },
  isSelected,
  onPress,
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textMuted';
  const label = dueTaskCount
    ? t('common.tabs.withDueTasks', { title, count: dueTaskCount })
    : title;

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon size={sizes.iconLarge} color={colors[color]} />
      <Text variant="micro" color={color} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {dueTaskCount ? (
        <View style={styles.badge}>
          <Text variant="label" color="onAccent" maxFontSizeMultiplier={1}>
            {dueTaskCount}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.large,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: spacing.gap,
    paddingBottom: 6,
  },
  badge: {
    position: 'absolute',
    top: 5,
    left: '56%',
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tight,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
}));
