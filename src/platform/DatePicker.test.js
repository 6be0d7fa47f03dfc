import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker as AndroidDatePicker } from './DatePicker.android';
import { DatePicker as IosDatePicker } from './DatePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const DATES = {
  value: new Date(2026, 4, 10),
  maximumDate: new Date(2026, 4, 20),
};
const PICKED_DATE = new Date(2026, 4, 3);

let events;

function buildProps() {
  return {
    ...DATES,
    label: 'Last done',
    onChange: date => events.push(date),
    onClose: () => events.push('close'),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  events = [];
});

describe('on iOS', () => {
  beforeEach(() => render(<IosDatePicker {...buildProps()} />));

  it('shows the inline calendar with value and maximumDate', () => {
    expect(screen.getByLabelText('Last done').props).toMatchObject({
      ...DATES,
      display: 'inline',
    });
  });

  it('calls onChange and then onClose after a pick', async () => {
    await fireEvent(
      screen.getByLabelText('Last done'),
      'valueChange',
      {},
      PICKED_DATE,
    );

    expect(events).toEqual([PICKED_DATE, 'close']);
  });

  it('calls only onClose after a press on the backdrop', async () => {
    await fireEvent.press(screen.getByTestId('date-picker-backdrop'));

    expect(events).toEqual(['close']);
  });
});

describe('on Android', () => {
  let dialogOptions;

  beforeEach(async () => {
    await render(<AndroidDatePicker {...buildProps()} />);
    [dialogOptions] = DateTimePickerAndroid.open.mock.lastCall;
  });

  it('opens the dialog with value and maximumDate', () => {
    expect(dialogOptions).toMatchObject(DATES);
  });

  it('calls onChange and then onClose after a pick', () => {
    dialogOptions.onValueChange({}, PICKED_DATE);

    expect(events).toEqual([PICKED_DATE, 'close']);
  });

  it.each(['onDismiss', 'onError'])(
    'calls only onClose after %s',
    callbackName => {
      dialogOptions[callbackName]();

      expect(events).toEqual(['close']);
    },
  );

  it('does not reopen the dialog when its callbacks change', async () => {
    await screen.rerender(<AndroidDatePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', async () => {
    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
