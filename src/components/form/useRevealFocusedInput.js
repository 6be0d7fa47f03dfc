import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { spacing } from '../../theme';

// Leaves room for the hint or error under an input.
const BOTTOM_MARGIN = spacing.section;

/**
 * Scrolls the focused input into view once the keyboard has shortened the
 * ScrollView of `scrollRef`. Returns the props that this ScrollView needs.
 */
export function useRevealFocusedInput(scrollRef) {
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    function revealInput(left, top, width, height) {
      const minOffset =
        top + height + BOTTOM_MARGIN - viewportHeightRef.current;
      if (scrollOffsetRef.current < minOffset) {
        scrollRef.current.scrollTo({ y: minOffset });
      }
    }

    // measureLayout does not call back for an input outside this ScrollView.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollRef.current.getInnerViewRef(),
        revealInput,
      ),
    );
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    scrollEventThrottle: 100,
    onLayout({ nativeEvent }) {
      viewportHeightRef.current = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
  };
}
