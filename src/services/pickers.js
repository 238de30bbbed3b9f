// The iOS adapter; Android's is pickers.android.js. It has no suffix so that the dev entry resolves in a browser too.
import DateTimePicker from '@react-native-community/datetimepicker';

import { getLanguage } from '../i18n';

// Both locales show a 24-hour clock with Western digits, like the rest of the app.
const LOCALES = { en: 'en_GB', ar: 'ar_EG@numbers=latn;hours=h23' };

function InlinePicker({ mode, onChange, colorScheme, ...props }) {
    return (
        <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={LOCALES[getLanguage()]}
            themeVariant={colorScheme}
            onValueChange={(event, date) => onChange(date)}
            style={{ alignSelf: 'center' }}
            {...props}
        />
    );
}

export function createPickers() {
    return { InlinePicker };
}
