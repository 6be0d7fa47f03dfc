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
    <View style={styles.clip}>
      <View
        aria-hidden={isCollapsed}
        // React Native would otherwise flatten this view when expanded, and reparent its children.
        collapsable={false}
        style={isCollapsed && styles.outOfFlow}
      >
        <FocusableContext value={isFocusable}>
          {isCollapsed ? deferredChildren : children}
        </FocusableContext>
      </View>
    </View>
  );
}

// Content that is out of flow keeps its layout, which `display: 'none'` and `height: 0` discard.
const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  outOfFlow: { position: 'absolute', width: '100%' },
});
