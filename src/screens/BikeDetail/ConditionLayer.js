import { Collapsible } from '../../components/Collapsible';
import { useSelectedCondition } from './ConditionProvider';

/** Shows its children while the Dry/Wet toggle is on `condition`. */
export function ConditionLayer({ condition, children }) {
  const [selectedCondition] = useSelectedCondition();

  return (
    <Collapsible isCollapsed={condition !== selectedCondition}>
      {children}
    </Collapsible>
  );
}
