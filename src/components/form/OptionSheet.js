import { Checkbox } from '../Checkbox';
import { DividedList } from '../List';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlays/Sheet';

/** A sheet that picks one of `options`, each a `value` with the props of a ListRow, and then closes. */
export function OptionSheet({
  options,
  value,
  onChange,
  onClose,
  ...sheetProps
}) {
  function handlePick(pickedValue) {
    onClose();
    onChange(pickedValue);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <DividedList>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ListRow
            key={String(optionValue)}
            role="radio"
            aria-checked={optionValue === value}
            trailing={<Checkbox isChecked={optionValue === value} />}
            onPress={() => handlePick(optionValue)}
            {...rowProps}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
