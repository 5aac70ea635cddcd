import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { describeOnPlatform } from './describeOnPlatform';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { DateTimePicker } from '../dateTimePicker/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date('2027-03-31T14:30:20');
const SELECTION = new Date('2027-02-10T08:05:00');
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const SELECTION_CASES = [
  ['date', new Date('2027-02-10T14:30:20')],
  ['time', new Date('2027-03-31T08:05:00')],
] as const;

function InsetsProvider({ children }: PropsWithChildren) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

function renderPicker(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  const props: DateTimePickerProps = {
    title: 'Due date',
    mode: 'date',
    value: VALUE,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<DateTimePicker {...props} />, { wrapper: InsetsProvider });
  return props;
}

function createChangeEvent(date: Date) {
  return { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
}

describeOnPlatform('ios', () => {
  async function selectDate(date: Date): Promise<void> {
    fireEvent(
      await screen.findByLabelText('Due date'),
      'valueChange',
      createChangeEvent(date),
      date,
    );
  }

  async function pressButton(name: string): Promise<void> {
    fireEvent.press(await screen.findByRole('button', { name }));
  }

  it.each(SELECTION_CASES)('replaces only the %s on Done', async (mode, expected) => {
    const { onConfirm } = renderPicker({ mode });

    await selectDate(SELECTION);
    await pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith(expected);
  });

  it('discards the selection on Close', async () => {
    const { onConfirm, onCancel } = renderPicker();

    await selectDate(SELECTION);
    await pressButton('Close');

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('confirms the day on screen when the value is out of range', async () => {
    const { onConfirm } = renderPicker({ minimumDate: new Date('2027-04-02T00:00:00') });

    await pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith(new Date('2027-04-02T14:30:20'));
  });

  it('stays light in dark mode', async () => {
    renderPicker();

    expect(await screen.findByLabelText('Due date')).toHaveProp('themeVariant', 'light');
  });
});

describeOnPlatform('android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  const dismissDialog = jest.mocked(DateTimePickerAndroid.dismiss);

  function getDialogOptions() {
    if (!openDialog.mock.lastCall) throw new Error('DateTimePickerAndroid.open was not called');
    return openDialog.mock.lastCall[0];
  }

  function confirmDialog(date: Date): void {
    getDialogOptions().onValueChange?.(createChangeEvent(date), date);
  }

  beforeEach(() => {
    openDialog.mockClear();
    dismissDialog.mockClear();
  });

  it('opens the dialog with the value and its limits', () => {
    const limits = { minimumDate: SELECTION, maximumDate: VALUE };

    renderPicker(limits);

    expect(getDialogOptions()).toMatchObject({ mode: 'date', value: VALUE, ...limits });
  });

  it.each(SELECTION_CASES)('replaces only the %s on OK', (mode, expected) => {
    const { onConfirm } = renderPicker({ mode });

    confirmDialog(SELECTION);

    expect(onConfirm).toHaveBeenCalledWith(expected);
  });

  it('cancels when the dialog is dismissed', () => {
    const { onCancel } = renderPicker();

    getDialogOptions().onDismiss?.();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not open the dialog again on a render', () => {
    const props = renderPicker();

    screen.rerender(<DateTimePicker {...props} value={SELECTION} onCancel={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('calls the onConfirm of the latest render', () => {
    const props = renderPicker();
    const onConfirm = jest.fn();
    screen.rerender(<DateTimePicker {...props} onConfirm={onConfirm} />);

    confirmDialog(SELECTION);

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(dismissDialog).toHaveBeenCalledWith('date');
  });

  it('calls no handler after unmount', () => {
    const { onCancel } = renderPicker();

    screen.unmount();
    getDialogOptions().onDismiss?.();

    expect(onCancel).not.toHaveBeenCalled();
  });
});
