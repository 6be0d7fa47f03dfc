import { BackHandler } from 'react-native';

import { backButton } from './backButton';

const remove = jest.fn();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
});

it('consumes the back press and calls onPress', () => {
  const onPress = jest.fn();
  backButton.subscribe(onPress);
  const [, emitBackPress] = BackHandler.addEventListener.mock.lastCall;

  expect(emitBackPress()).toBe(true);
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('removes the handler on unsubscribe', () => {
  const unsubscribe = backButton.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
