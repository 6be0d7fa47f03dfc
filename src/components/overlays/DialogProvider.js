import {
  createContext,
  startTransition,
  use,
  useCallback,
  useState,
} from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';

const DialogContext = createContext(null);

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive,
  onAnswer,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.page}>
        <View
          style={[
            styles.dialog,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          <View style={styles.actions}>
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button
              variant="plain"
              label={cancelLabel}
              onPress={() => onAnswer(false)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ options, resolve }));
  }, []);

  function handleAnswer(isConfirmed) {
    // A question that follows at once then reuses the Modal: iOS cannot present one while it dismisses another.
    startTransition(() => setRequest(null));
    request.resolve(isConfirmed);
  }

  return (
    <DialogContext value={confirm}>
      {children}
      {request ? <Dialog {...request.options} onAnswer={handleAnswer} /> : null}
    </DialogContext>
  );
}

/** Returns `confirm({title, message, confirmLabel, cancelLabel?, isDestructive?})`, which resolves to the answer. */
export function useConfirm() {
  return use(DialogContext);
}

const useStyles = createThemedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  page: { flexGrow: 1, justifyContent: 'center', padding: spacing.large },
  dialog: {
    gap: spacing.gap,
    padding: spacing.large,
    paddingTop: spacing.section,
    paddingBottom: spacing.gap,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  actions: { marginTop: spacing.gap, gap: spacing.hair },
}));
