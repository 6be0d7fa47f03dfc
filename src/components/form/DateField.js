import CalendarDays from 'lucide-react-native/icons/calendar-days';
import moment from 'moment';
import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../data/AppProvider';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { PickerField } from './PickerField';

// Noon stays on its date across time zones, and a reminder counted from it arrives by day.
const PAST_DATE_HOUR = 12;

function isToday(time) {
  return moment().isSame(time, 'day');
}

function convertToTimestamp(date) {
  const time = isToday(date)
    ? moment()
    : moment(date).startOf('day').hour(PAST_DATE_HOUR);
  return time.toISOString();
}

/** Picks today or an earlier date with the system's picker. `value` is an ISO timestamp. */
export function DateField({ label, value, onChange }) {
  const { DatePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  function handleChange(date) {
    if (!moment(date).isSame(value, 'day')) {
      onChange(convertToTimestamp(date));
    }
  }

  return (
    <View>
      <PickerField
        label={label}
        valueText={isToday(value) ? t('maintenance.today') : formatDate(value)}
        icon={CalendarDays}
        onPress={() => setIsPicking(!isPicking)}
      />
      {isPicking ? (
        <DatePicker
          label={label}
          value={moment(value).toDate()}
          maximumDate={moment().endOf('day').toDate()}
          onChange={handleChange}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </View>
  );
}
