import { useState } from 'react';

import TextField from '../../src/components/common/TextField';
import { toDateKey, toLocalDate, toTimeKey } from '../../src/domain/dates';

export const PICKER_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:MM' };

const PATTERNS = { date: /^\d{4}-\d{2}-\d{2}$/, time: /^\d{2}:\d{2}$/ };

/** A text field in place of the native picker. It ignores the date limits, so that the app's own checks can be tested. */
function InlinePicker({ mode, value, onChange }) {
    const [text, setText] = useState(mode === 'date' ? toDateKey(value) : toTimeKey(value));

    function handleChangeText(newText) {
        setText(newText);
        if (PATTERNS[mode].test(newText)) {
            onChange(mode === 'date' ? toLocalDate(newText) : toLocalDate(toDateKey(value), newText));
        }
    }

    return <TextField label={PICKER_FORMATS[mode]} value={text} onChangeText={handleChangeText} isLeftToRight />;
}

export function createFakePickers() {
    return { InlinePicker };
}
