import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldError } from './FieldError';

const { announceForAccessibilityWithOptions } = AccessibilityInfo;

beforeEach(() => announceForAccessibilityWithOptions.mockClear());

it('announces its message on iOS only', async () => {
  await render(<FieldError message="Fill this in" />);

  expect(announceForAccessibilityWithOptions.mock.calls).toEqual(
    Platform.select({ ios: [['Fill this in', { queue: true }]], android: [] }),
  );
});

it('announces nothing without a message', async () => {
  await render(<FieldError />);

  expect(announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});
