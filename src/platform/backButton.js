import { BackHandler } from 'react-native';

export const backButton = {
  /** Consumes Android's back press until the returned function is called. */
  subscribe(onPress) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
