import { Switch } from 'react-native';

import { useTheme } from '../../theme';
import { ListRow } from '../ListRow';

export function SwitchRow({ title, value, onChange, ...rowProps }) {
  const { colors } = useTheme();

  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          accessible
          // Switch does not convert `aria-label` for the native view.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.onAccent}
          trackColor={{ false: colors.control, true: colors.accent }}
        />
      }
      {...rowProps}
    />
  );
}
