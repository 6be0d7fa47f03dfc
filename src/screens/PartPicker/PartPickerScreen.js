import { ModelSearch } from './ModelSearch';
import { PartQuestion } from './PartQuestion';

/** One step of the picker. `usePartPicker` supplies the route parameters. */
export function PartPickerScreen({ route: { params } }) {
  return params.question ? (
    <PartQuestion {...params} />
  ) : (
    <ModelSearch {...params} />
  );
}
