import { useController } from 'react-hook-form';

import { t } from '../../i18n';
import TextField from './TextField';

/** A TextField bound to a react-hook-form field whose schema messages are translation keys. */
export default function FormTextField({ control, name, ...props }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });

    return (
        <TextField
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={error && t(error.message)}
            {...props}
        />
    );
}
