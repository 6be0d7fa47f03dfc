import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from '../Text';

export function FieldError({ message }) {
  useEffect(() => {
    // Only Android announces an `aria-live` region.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="captionStrong"
      color="danger"
    >
      {message}
    </Text>
  );
}
