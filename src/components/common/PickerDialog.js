import { useTheme } from '@shopify/restyle';
import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import ConfirmDialog from './ConfirmDialog';

/** Hosts a date or time picker that is a view rather than a system dialog, as on iOS. */
export default function PickerDialog({ title, value: initialValue, onClose, ...pickerProps }) {
    const { InlinePicker } = useServices().pickers;
    const { colors, colorScheme } = useTheme();
    const [value, setValue] = useState(initialValue);

    return (
        <ConfirmDialog
            title={title}
            confirmLabel={t('common.done')}
            onClose={(isConfirmed) => onClose(isConfirmed ? value : undefined)}
        >
            <InlinePicker
                value={value}
                onChange={setValue}
                colorScheme={colorScheme}
                accentColor={colors.primary}
                {...pickerProps}
            />
        </ConfirmDialog>
    );
}
