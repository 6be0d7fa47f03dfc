import moment from 'moment';

import { radii, spacing, typography, useTheme } from '../../src/theme';

const formatDate = date => moment(date).format(moment.HTML5_FMT.DATE);

export function DatePicker({ label, value, maximumDate, onChange, onClose }) {
  const { colors, isDark } = useTheme();

  function handleChange({ target }) {
    if (target.validity.valid) {
      onChange(moment(target.value).toDate());
      onClose();
    }
  }

  return (
    <input
      type="date"
      required
      aria-label={label}
      defaultValue={formatDate(value)}
      min="1980-01-01"
      max={formatDate(maximumDate)}
      onChange={handleChange}
      style={{
        padding: spacing.medium,
        border: 0,
        borderRadius: radii.field,
        background: colors.surfaceMuted,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
