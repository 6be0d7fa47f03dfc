import DateTimePicker from '@react-native-community/datetimepicker';
import {
  Modal,
  PlatformColor,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

/**
 * Shows the system's inline calendar while mounted. The calendar has no cancel
 * control, so it sits over a backdrop that closes it.
 */
export function DatePicker({ label, value, maximumDate, onChange, onClose }) {
  function handleValueChange(event, date) {
    onChange(date);
    onClose();
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={styles.container} onAccessibilityEscape={onClose}>
        <Pressable
          testID="date-picker-backdrop"
          accessible={false}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <View style={styles.card}>
          <DateTimePicker
            accessibilityLabel={label}
            mode="date"
            display="inline"
            value={value}
            maximumDate={maximumDate}
            onValueChange={handleValueChange}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  backdrop: { backgroundColor: PlatformColor('darkText'), opacity: 0.45 },
  card: {
    borderRadius: 22,
    paddingVertical: 8,
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
  },
});
