import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createPickers as createAndroidPickers } from '../pickers.android';
import { createPickers as createIosPickers } from '../pickers.js';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: () => null,
    DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 2, 10, 8);
const PICKED_DATE = new Date(2027, 2, 10, 9, 30);

describe('Android', () => {
    function openTimeDialog() {
        const result = createAndroidPickers().openSystemDialog({ mode: 'time', value: INITIAL_DATE });
        return { result, options: DateTimePickerAndroid.open.mock.lastCall[0] };
    }

    test('opens a 24-hour dialog on the initial value', () => {
        expect(openTimeDialog().options).toMatchObject({ mode: 'time', value: INITIAL_DATE, is24Hour: true });
    });

    test('resolves the picked value', async () => {
        const { result, options } = openTimeDialog();

        options.onValueChange({}, PICKED_DATE);

        await expect(result).resolves.toBe(PICKED_DATE);
    });

    test('resolves undefined on dismissal', async () => {
        const { result, options } = openTimeDialog();

        options.onDismiss();

        await expect(result).resolves.toBeUndefined();
    });
});

describe('iOS', () => {
    const { InlinePicker } = createIosPickers();

    test.each([
        ['date', 'inline'],
        ['time', 'spinner'],
    ])('shows the mode %s as %s, in the theme of the app', (mode, display) => {
        render(<InlinePicker mode={mode} value={INITIAL_DATE} colorScheme="dark" />);

        expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({ display, themeVariant: 'dark' });
    });

    test('reports the picked value', () => {
        const onChange = jest.fn();
        render(<InlinePicker mode="time" value={INITIAL_DATE} onChange={onChange} />);

        fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, PICKED_DATE);

        expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
    });
});
