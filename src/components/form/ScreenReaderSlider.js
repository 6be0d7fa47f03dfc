import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * An invisible adjustable control that fills its parent. `onStep` gets 1 or -1.
 * A TextInput cannot take this role: its native view ignores `aria-value*`,
 * and on iOS it does not receive the increment and decrement actions.
 */
export function ScreenReaderSlider({ label, value, unit, onStep }) {
  const hasValue = Number.isFinite(value);

  return (
    <View
      accessible
      role="slider"
      aria-label={t('common.adjust', { label })}
      aria-valuenow={hasValue ? Math.round(value / unit.factor) : 0}
      aria-valuetext={
        hasValue ? formatMeasurement(value, unit) : t('common.notSet')
      }
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={event =>
        onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
