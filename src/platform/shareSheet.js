import { Share } from 'react-native';

export const shareSheet = {
  /** Resolves whether the rider shares `text` or dismisses the sheet. */
  async shareText(text) {
    await Share.share({ message: text });
  },
};
