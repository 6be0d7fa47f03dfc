import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

/** Scrolls the child that has `onLayout` to the top when the keyboard opens, so all of it stays in view. */
export function useScrollOnKeyboard() {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current.scrollTo({ y: offsetRef.current }),
    );
    return () => subscription.remove();
  }, []);

  function onLayout(event) {
    offsetRef.current = event.nativeEvent.layout.y;
  }

  return { scrollRef, onLayout };
}
