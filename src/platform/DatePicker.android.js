import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/**
 * Shows the system date dialog while mounted. The library's own component
 * resets the selection whenever a callback prop changes, so this opens it once.
 */
export function DatePicker({ value, maximumDate, onChange, onClose }) {
  const handleClose = useEffectEvent(() => onClose());
  const handleValueChange = useEffectEvent((event, date) => {
    onChange(date);
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: handleValueChange,
      onDismiss: handleClose,
      onError: handleClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
