import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';

import { MAX_DEPARTMENT_LENGTH } from '../../domain/recordSchemas';
import { getShiftMinutes, isOvernight } from '../../domain/shifts';
import { useDialog } from '../../hooks/useDialog';
import { usePicker } from '../../hooks/usePicker';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatDate, formatDepartment, formatHours, joinDetails } from '../../i18n/format';
import Box from '../common/Box';
import FormTextField from '../common/FormTextField';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';

// A listed department is never null, so null stands for "Another department".
const TYPED_DEPARTMENT = null;

/** The date, times and department of the Shift editor. `shiftForm` is the result of `useShiftForm`. */
export default function ShiftDetailRows({ shiftForm: { form, shift, setFields, setDate } }) {
    const dialog = useDialog();
    const { pickDate, pickTime } = usePicker();
    const blockDepartments = useUserState((state) => state.rotationBlocks.map((block) => block.department));
    const [isTypingDepartment, setIsTypingDepartment] = useState(false);

    async function handleDatePress() {
        const date = await pickDate({ title: t('shifts.date'), value: shift.date });
        if (date) {
            setDate(date);
        }
    }

    async function handleTimePress(name) {
        const time = await pickTime({ title: t(`shifts.${name}`), value: shift[name] });
        if (time) {
            setFields({ [name]: time });
        }
    }

    async function handleDepartmentPress() {
        const departments = [...new Set([...blockDepartments, shift.department])].filter(Boolean);
        const options = [
            ...departments.map((value) => ({ value, title: formatDepartment(value) })),
            { value: TYPED_DEPARTMENT, title: t('shifts.otherDepartment') },
        ];
        const department =
            departments.length === 0
                ? TYPED_DEPARTMENT
                : await dialog.choose({ title: t('shifts.department'), options, selectedValue: shift.department });
        if (department !== undefined) {
            setFields({ department: department ?? '' });
            setIsTypingDepartment(department === TYPED_DEPARTMENT);
        }
    }

    const endText = isOvernight(shift) ? t('shifts.nextDay', { time: shift.end }) : shift.end;

    return (
        <RowGroup>
            <Row icon={Calendar} title={t('shifts.date')} value={formatDate(shift.date)} onPress={handleDatePress} />
            <Row icon={Clock} title={t('shifts.start')} value={shift.start} onPress={() => handleTimePress('start')} />
            <Row
                icon={Clock}
                title={t('shifts.end')}
                value={joinDetails(endText, formatHours(getShiftMinutes(shift) / 60))}
                onPress={() => handleTimePress('end')}
            />
            {isTypingDepartment ? (
                <Box padding="l">
                    <FormTextField
                        control={form.control}
                        name="department"
                        label={t('shifts.department')}
                        characterLimit={MAX_DEPARTMENT_LENGTH}
                        autoCapitalize="words"
                        autoFocus
                        isInset
                    />
                </Box>
            ) : (
                <Row
                    icon={Stethoscope}
                    title={t('shifts.department')}
                    value={formatDepartment(shift.department) || t('shifts.noDepartment')}
                    onPress={handleDepartmentPress}
                />
            )}
        </RowGroup>
    );
}
