import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';
import type { DateTimePickerProps } from './Services';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-12-19T00:00');

function createProps(): DateTimePickerProps {
  return {
    mode: 'date',
    title: 'Exchange date',
    isVisible: true,
    value: new Date('2027-12-24T00:00'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  it('opens one dialog across renders and confirms to the latest callback', async () => {
    const { rerender } = await render(<DateTimePicker {...createProps()} />);
    const latestProps = createProps();
    await rerender(<DateTimePicker {...latestProps} />);

    const { calls } = jest.mocked(DateTimePickerAndroid.open).mock;
    expect(calls).toHaveLength(1);
    calls[0]![0].onValueChange!({} as never, PICKED_DATE);
    expect(latestProps.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });
} else {
  it('confirms the picked date only on Done', async () => {
    const props = createProps();
    await render(<DateTimePicker {...props} />);
    const [picker] = screen.container.queryAll(({ type }) => type === 'NativeDateTimePicker');
    await fireEvent(picker!, 'valueChange', {}, PICKED_DATE);
    expect(props.onConfirm).not.toHaveBeenCalled();

    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('confirms minimumDate when the initial value precedes it', async () => {
    const props = { ...createProps(), minimumDate: new Date('2027-12-26T00:00') };
    await render(<DateTimePicker {...props} />);
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onConfirm).toHaveBeenCalledWith(props.minimumDate);
  });
}
