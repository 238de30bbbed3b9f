import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { DAYS_PER_WEEK, addDaysToDate, countDaysBetween, countDaysInRange } from '../../domain/dates';
import { usePicker } from '../../hooks/usePicker';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { formatRotationLength } from '../../i18n/rotationFormat';
import Box from '../common/Box';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';

/** `onChange` receives the new `{ startDate, endDate }`. */
export default function RotationDateRows({ range, onChange }) {
    const { pickDate } = usePicker();
    const { startDate, endDate } = range;

    async function handleStartPress() {
        const date = await pickDate({ title: t('rotations.startDate'), value: startDate });
        if (date) {
            // A start after the end moves the whole block, which keeps its length.
            const movedEndDate = addDaysToDate(endDate, countDaysBetween(startDate, date));
            onChange({ startDate: date, endDate: date > endDate ? movedEndDate : endDate });
        }
    }

    async function handleEndPress() {
        const date = await pickDate({ title: t('rotations.endDate'), value: endDate });
        if (date) {
            onChange({ startDate, endDate: date });
        }
    }

    function addWeeks(weekCount) {
        onChange({ startDate, endDate: addDaysToDate(endDate, weekCount * DAYS_PER_WEEK) });
    }

    const weekButtons = (
        <Box flexDirection="row" gap="s">
            <IconButton
                icon={Minus}
                label={t('rotations.shorten')}
                disabled={countDaysInRange(range) <= DAYS_PER_WEEK}
                onPress={() => addWeeks(-1)}
            />
            <IconButton icon={Plus} label={t('rotations.extend')} onPress={() => addWeeks(1)} />
        </Box>
    );

    return (
        <RowGroup>
            <Row
                icon={Calendar}
                title={t('rotations.startDate')}
                value={formatDate(startDate, 'dayMonthYear')}
                onPress={handleStartPress}
            />
            <Row
                icon={CalendarCheck}
                title={t('rotations.endDate')}
                value={formatDate(endDate, 'dayMonthYear')}
                onPress={handleEndPress}
            />
            {startDate <= endDate && (
                <Row icon={Hourglass} title={formatRotationLength(range)} trailing={weekButtons} />
            )}
        </RowGroup>
    );
}
