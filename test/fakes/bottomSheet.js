import {
  createContext,
  Fragment,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';

export {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet/mock';

const SetSheetContext = createContext(null);

/** Renders the open sheet after `children`, as the library does. Its mock renders a sheet in place. */
export function BottomSheetModalProvider({ children }) {
  const [sheet, setSheet] = useState(null);

  return (
    <SetSheetContext value={setSheet}>
      {children}
      {sheet}
    </SetSheetContext>
  );
}

/** The library's mock never calls `onChange` or `onDismiss`. */
export function BottomSheetModal({ ref, onChange, onDismiss, children }) {
  const setSheet = use(SetSheetContext);
  const key = useId();
  const [isPresented, setIsPresented] = useState(false);
  const reportOpen = useEffectEvent(() => onChange(0));

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: onDismiss,
  }));

  useLayoutEffect(() => {
    setSheet(<Fragment key={key}>{children}</Fragment>);
    return () => setSheet(null);
  }, [setSheet, key, children]);

  useEffect(() => {
    if (isPresented) {
      reportOpen();
    }
  }, [isPresented]);

  return null;
}
