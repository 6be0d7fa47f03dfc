import Factory from 'lucide-react-native/icons/factory';
import Ruler from 'lucide-react-native/icons/ruler';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { sizes, spacing, useTheme } from '../../theme';

const TOOLS = [
  { routeName: 'SetupGuide', icon: Ruler, label: t('bikeDetail.guide') },
  {
    routeName: 'FactorySettings',
    icon: Factory,
    label: t('bikeDetail.factory'),
  },
  { routeName: 'AiSuggestion', icon: Sparkles, label: t('bikeDetail.ai') },
];

export function ToolTiles({ onOpenRoute }) {
  const { colors } = useTheme();

  return (
    <Columns gap={spacing.small}>
      {TOOLS.map(({ routeName, icon: Icon, label }) => (
        <Touchable
          key={routeName}
          onPress={() => onOpenRoute(routeName)}
          style={styles.target}
        >
          <Card style={styles.tile}>
            <Icon size={sizes.iconLarge} color={colors.accentText} />
            <Text variant="captionStrong" align="center">
              {label}
            </Text>
          </Card>
        </Touchable>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.medium,
  },
});
