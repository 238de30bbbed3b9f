import { act, fireEvent, screen } from '@testing-library/react-native';

import { t } from '../../src/i18n';
import { formatDate } from '../../src/i18n/format';
import { PICKER_FORMATS } from '../standIns/pickers';

/** Long enough for a screen transition, and shorter than a toast. */
const SETTLE_TIME_MS = 600;

/** Flushes pending promises and renders, then runs the timers of the next `durationMs`. */
export async function advanceTime(durationMs = SETTLE_TIME_MS) {
    await act(() => jest.advanceTimersByTimeAsync(0));
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the one visible control whose label is the string, or matches the pattern, `name`. */
export function getControl(name, role = 'button') {
    const controls = screen.getAllByLabelText(name).filter((element) => element.props.role === role);
    if (controls.length !== 1) {
        throw new Error(`Expected one element with role ${role} and label ${name}; found ${controls.length}`);
    }
    return controls[0];
}

export async function pressElement(element) {
    // The handler's promise is not awaited: it can be waiting for the dialog that the test presses next.
    await act(async () => {
        fireEvent.press(element);
    });
}

export async function press(name, role) {
    await pressElement(getControl(name, role));
    await advanceTime();
}

/** Presses `firstName`, and 150 ms later `secondName`, the control that is then under the finger. */
export async function doubleTap(firstName, secondName) {
    await pressElement(getControl(firstName));
    await advanceTime(150);
    await press(secondName);
}

/** Presses each of `dates` on the month grid, which must be showing them. */
export async function pressDays(...dates) {
    for (const date of dates) {
        await press(new RegExp(`^${formatDate(date, 'long')}`));
    }
}

export function openTab(name) {
    return press(name, 'tab');
}

/** Returns the one visible text input labelled `label`. Another kind of control may have the same label. */
export function getInput(label) {
    const inputs = screen.getAllByLabelText(label).filter((element) => element.type === 'TextInput');
    if (inputs.length !== 1) {
        throw new Error(`Expected one TextInput with label ${label}; found ${inputs.length}`);
    }
    return inputs[0];
}

export async function typeText(label, text) {
    await act(async () => fireEvent.changeText(getInput(label), text));
}

/** Presses the row `name`, and confirms `value` ('YYYY-MM-DD' or 'HH:mm') in the picker that opens. */
export async function pickValue(name, value) {
    await press(name);
    await typeText(value.includes(':') ? PICKER_FORMATS.time : PICKER_FORMATS.date, value);
    await press(t('common.done'));
}
