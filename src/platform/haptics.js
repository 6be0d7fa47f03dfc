import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  playTick: () => trigger('selection'),
};
