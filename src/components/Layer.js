import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusableContext } from './Touchable';

/**
 * A view that stays mounted and laid out while it is hidden, so showing it takes
 * no render and no layout. Hidden, it renders in the background and lies behind
 * its siblings, one of which must cover it to keep touches off it.
 */
export function Layer({ isHidden, style, children }) {
  const deferredChildren = useDeferredValue(children, null);
  // This renders every button inside, so it follows the visible change.
  const isFocusable = useDeferredValue(!isHidden);

  return (
    <View
      aria-hidden={isHidden}
      // React Native would otherwise flatten this view while it shows, and let touches through.
      collapsable={false}
      style={[style, isHidden && styles.hidden]}
    >
      <FocusableContext value={isFocusable}>
        {isHidden ? deferredChildren : children}
      </FocusableContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, zIndex: -1 },
});
