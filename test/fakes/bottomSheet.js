import { useImperativeHandle } from 'react';

export {
  BottomSheetBackdrop,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet/mock';

/** The library's mock never calls `onDismiss`. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  useImperativeHandle(ref, () => ({ present: () => {}, dismiss: onDismiss }));
  return children;
}
