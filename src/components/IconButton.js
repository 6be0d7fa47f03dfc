import { StyleSheet } from 'react-native';

import { radii, sizes, useTheme } from '../theme';
import { Touchable } from './Touchable';

/** A round button. `background` is a color name, or null for none. */
export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  background = 'surface',
  size = sizes.touchTarget,
  ...touchableProps
}) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
      {...touchableProps}
    >
      <Icon
        size={(size * sizes.icon) / sizes.touchTarget}
        color={colors[color]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
