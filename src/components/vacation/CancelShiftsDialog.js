import { useState } from 'react';

import { t } from '../../i18n';
import { formatDate, formatShiftType, formatTimeRange, joinDetails } from '../../i18n/format';
import Button from '../common/Button';
import ChoiceRow from '../common/ChoiceRow';
import Dialog from '../common/Dialog';
import RowGroup from '../common/RowGroup';
import ShiftChip from '../shifts/ShiftChip';

/** Closes with the `shifts` to cancel, which may be none, or with `undefined` to go back without saving. */
export default function CancelShiftsDialog({ shifts, onClose }) {
    const [checkedShifts, setCheckedShifts] = useState(shifts);

    function handleShiftPress(shift) {
        setCheckedShifts((current) =>
            current.includes(shift) ? current.filter((other) => other !== shift) : [...current, shift],
        );
    }

    const footer = (
        <>
            {checkedShifts.length > 0 && (
                <Button
                    label={t('vacation.saveAndCancel', { count: checkedShifts.length })}
                    onPress={() => onClose(checkedShifts)}
                />
            )}
            <Button label={t('vacation.saveAndKeep')} variant="neutral" onPress={() => onClose([])} />
            <Button label={t('common.discard.cancel')} variant="text" isCompact onPress={() => onClose(undefined)} />
        </>
    );

    return (
        <Dialog
            title={t('vacation.shiftConflict', { count: shifts.length })}
            message={t('vacation.cancelShiftsMessage')}
            footer={footer}
            onDismiss={() => onClose(undefined)}
        >
            <RowGroup>
                {shifts.map((shift) => (
                    <ChoiceRow
                        key={shift.id}
                        role="checkbox"
                        leading={<ShiftChip type={shift.type} />}
                        title={formatDate(shift.date)}
                        subtitle={joinDetails(formatShiftType(shift.type), formatTimeRange(shift))}
                        isChecked={checkedShifts.includes(shift)}
                        onPress={() => handleShiftPress(shift)}
                    />
                ))}
            </RowGroup>
        </Dialog>
    );
}
