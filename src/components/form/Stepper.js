import clamp from 'lodash/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../data/AppProvider';
import { stepValue } from '../../domain/units';
import { t } from '../../i18n';
import { sizes } from '../../theme';
import { Text } from '../Text';
import { RepeatButton } from './RepeatButton';
import { ScreenReaderSlider } from './ScreenReaderSlider';
import { TextInput } from './TextInput';
import { useNumberInput } from './useNumberInput';

// The decimal keypad has no minus sign.
const SIGNED_KEYPAD_PROPS = {
  inputMode: undefined,
  keyboardType: Platform.select({
    ios: 'numbers-and-punctuation',
    default: 'numeric',
  }),
};
const LARGE_BUTTON_SIZE = 56;
const REGULAR_LAYOUT = {
  variant: 'numericSmall',
  inputWidth: 60,
  maxFontScale: 2,
};
const LARGE_LAYOUT = {
  variant: 'numericLarge',
  inputWidth: 144,
  maxFontScale: 1,
};

function ValueInput({ isLarge, caption, ...inputProps }) {
  const { fontScale } = useWindowDimensions();
  const { variant, inputWidth, maxFontScale } = isLarge
    ? LARGE_LAYOUT
    : REGULAR_LAYOUT;

  return (
    <View style={styles.value}>
      <TextInput
        variant={variant}
        maxFontSizeMultiplier={maxFontScale}
        placeholder={t('common.noValue')}
        returnKeyType="done"
        style={[
          styles.input,
          { width: inputWidth * clamp(fontScale, 1, maxFontScale) },
        ]}
        {...inputProps}
      />
      {isLarge && caption ? (
        <Text
          variant="bodyStrong"
          color="textMuted"
          align="center"
          style={styles.symbol}
        >
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

/**
 * Edits a stored number in a display unit, by buttons or keypad. The buttons
 * stay within `range` (`{min, max}`), and start an empty value at `startValue`.
 * A large stepper shows `caption` under its number.
 */
export function Stepper({
  label,
  value,
  unit,
  range,
  startValue = 0,
  isLarge = false,
  buttonSize = isLarge ? LARGE_BUTTON_SIZE : sizes.touchTarget,
  caption = unit.symbol,
  hasError = false,
  onChange,
  ...inputProps
}) {
  const { haptics } = useServices();
  const numberInputProps = useNumberInput({ value, unit, onChange });

  function handleStep(direction) {
    const nextValue = clamp(
      Number.isFinite(value) ? stepValue(value, direction, unit) : startValue,
      range.min,
      range.max,
    );
    if (nextValue !== value) {
      haptics.playTick();
      onChange(nextValue);
    }
  }

  return (
    <View style={styles.stepper}>
      <ScreenReaderSlider
        label={label}
        value={value}
        unit={unit}
        onStep={handleStep}
      />
      <RepeatButton
        icon={Minus}
        size={buttonSize}
        label={t('common.decrease', { label })}
        onPress={() => handleStep(-1)}
      />
      <ValueInput
        aria-label={label}
        isLarge={isLarge}
        caption={caption}
        color={hasError ? 'danger' : 'text'}
        {...numberInputProps}
        {...(range.min < 0 && SIGNED_KEYPAD_PROPS)}
        {...inputProps}
      />
      <RepeatButton
        icon={Plus}
        size={buttonSize}
        label={t('common.increase', { label })}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  value: { flexShrink: 1, alignItems: 'center' },
  input: { minHeight: sizes.touchTarget, textAlign: 'center' },
  symbol: { marginTop: -6 },
});
