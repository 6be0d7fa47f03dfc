import { StyleSheet } from 'react-native';

import { ScreenFooter } from '../../components/Screen';
import { useSelectedCondition } from './ConditionProvider';

/** Shows while `condition` is selected. It stays mounted, so the toggle does not render its children. */
export function ConditionFooter({ condition, children }) {
  const [selectedCondition] = useSelectedCondition();

  return (
    <ScreenFooter style={condition !== selectedCondition && styles.hidden}>
      {children}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
