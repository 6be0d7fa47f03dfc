import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Dial } from '../../components/drawings/Dial';
import { SagDiagram } from '../../components/drawings/SagDiagram';
import { TireIcon } from '../../components/drawings/TireIcon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { sizes, spacing, useTheme } from '../../theme';

const DRAWING_SIZE = 104;
const DIAL_ACTIONS = {
  decrease: {
    icon: RotateCcw,
    label: t('knowHow.illustrations.counterClockwise'),
  },
  increase: { icon: RotateCw, label: t('knowHow.illustrations.clockwise') },
};
const TIRE_ACTIONS = {
  decrease: { icon: Minus, label: t('knowHow.illustrations.lessAir') },
  increase: { icon: Plus, label: t('knowHow.illustrations.moreAir') },
};

function Direction({ action: { icon: Icon, label }, effect }) {
  const { colors } = useTheme();

  return (
    <View style={styles.direction}>
      <Icon size={sizes.iconLarge} color={colors.text} />
      <Text variant="subheading">{effect}</Text>
      <Text variant="micro" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

/** A drawing between the effects of adjusting it in each direction. */
function AdjustmentDiagram({ name, actions, children }) {
  const getLabel = key => t(`knowHow.illustrations.${name}.${key}`);

  return (
    <HeroCard
      accessible
      role="img"
      aria-label={getLabel('description')}
      style={styles.card}
    >
      <Columns gap={spacing.tight}>
        <Direction action={actions.decrease} effect={getLabel('decrease')} />
        <View style={styles.drawing}>{children}</View>
        <Direction action={actions.increase} effect={getLabel('increase')} />
      </Columns>
      <Text variant="label" color="textMuted" align="center">
        {getLabel('caption')}
      </Text>
    </HeroCard>
  );
}

/** Draws an article's `illustration`. Null, or a name from a newer server, draws nothing. */
export function Illustration({ name }) {
  switch (name) {
    case 'sag':
      return <SagDiagram />;
    case 'rebound':
    case 'compression':
      return (
        <AdjustmentDiagram name={name} actions={DIAL_ACTIONS}>
          <Dial damping={name} clicks={8} clickTotal={16} size={DRAWING_SIZE} />
        </AdjustmentDiagram>
      );
    case 'tire':
      return (
        <AdjustmentDiagram name={name} actions={TIRE_ACTIONS}>
          <TireIcon size={DRAWING_SIZE} />
        </AdjustmentDiagram>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.small },
  drawing: { alignItems: 'center' },
  direction: {
    alignItems: 'center',
    gap: spacing.tight,
    paddingTop: spacing.gutter,
  },
});
