import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusableContext } from './Touchable';

/**
 * Hides its children but keeps them mounted, so that expanding it renders none
 * of them. While it is collapsed, they render in the background.
 */
export function Collapsible({ isCollapsed, children }) {
  const deferredChildren = useDeferredValue(children, null);
  // This renders every button inside, so it follows the visible change.
  const isFocusable = useDeferredValue(!isCollapsed);

  return (
    <View
      aria-hidden={isCollapsed}
      style={[styles.clip, isCollapsed && styles.collapsed]}
    >
      <FocusableContext value={isFocusable}>
        {isCollapsed ? deferredChildren : children}
      </FocusableContext>
    </View>
  );
}

// `display: 'none'` would discard the children's native views and layout.
const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  collapsed: { height: 0 },
});
