import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useRevealFocusedInput } from './useRevealFocusedInput';

afterEach(() => jest.restoreAllMocks());

/** Opens the keyboard on a 44 pt input, which leaves a 300 pt viewport. */
async function showKeyboard({ inputTop, scrollOffset }) {
  const scrollView = { scrollTo: jest.fn(), getInnerViewRef: jest.fn() };
  const scrollRef = { current: scrollView };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, inputTop, 200, 44),
  });
  const { result } = await renderHook(() => useRevealFocusedInput(scrollRef));
  const { onLayout, onScroll } = result.current;

  onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  onLayout({ nativeEvent: { layout: { height: 300 } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView;
}

it('scrolls a covered input above the keyboard', async () => {
  const scrollView = await showKeyboard({ inputTop: 500, scrollOffset: 0 });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 272 });
});

it('does not scroll when the input is still in view', async () => {
  const scrollView = await showKeyboard({ inputTop: 500, scrollOffset: 400 });

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
