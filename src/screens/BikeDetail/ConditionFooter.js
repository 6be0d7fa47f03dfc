import { Layer } from '../../components/Layer';
import { createThemedStyles } from '../../theme';
import { useSelectedCondition } from './ConditionProvider';

/** Lies over the bottom of the page while `condition` is selected. */
export function ConditionFooter({ condition, children }) {
  const styles = useStyles();
  const [selectedCondition] = useSelectedCondition();

  return (
    <Layer isHidden={condition !== selectedCondition} style={styles.footer}>
      {children}
    </Layer>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    backgroundColor: colors.background,
  },
}));
