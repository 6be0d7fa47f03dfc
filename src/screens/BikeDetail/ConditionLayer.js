import { StyleSheet } from 'react-native';

import { Layer } from '../../components/Layer';
import { spacing } from '../../theme';
import { useSelectedCondition } from './ConditionProvider';

/**
 * One of the setup card's overlapping bodies, in a parent with a row direction.
 * The card is as tall as the taller one, but not for a hidden one that `hasNotes`.
 */
export function ConditionLayer({ condition, hasNotes, children }) {
  const [selectedCondition] = useSelectedCondition();
  const isHidden = condition !== selectedCondition;

  return (
    <Layer
      isHidden={isHidden}
      style={[styles.layer, isHidden && hasNotes && styles.outOfFlow]}
    >
      {children}
    </Layer>
  );
}

const styles = StyleSheet.create({
  layer: {
    width: '100%',
    marginRight: '-100%',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
  },
  outOfFlow: { position: 'absolute' },
});
