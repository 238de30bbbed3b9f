import { countDaysInYear } from '../../domain/vacation';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatDate, formatDateRange, isolateText } from '../../i18n/format';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import SectionLabel from '../common/SectionLabel';
import SyncError from '../common/SyncError';
import ShiftChip from '../shifts/ShiftChip';

function formatWeekdays({ startDate, endDate }) {
    const [start, end] = [startDate, endDate].map((date) => formatDate(date, 'weekdayLong'));
    return startDate === endDate ? start : t('vacation.weekdayRange', { start, end });
}

function EntryRow({ entry, internshipYear, onPress }) {
    const internshipStart = useUserState((state) => state.profile.internshipStart);
    const count = entry.days.length;
    const yearCount = countDaysInYear(entry.days, internshipYear, internshipStart);

    return (
        <>
            <Row
                leading={<ShiftChip type="vacation" isTile />}
                title={formatDateRange(entry, 'dayMonthLong')}
                subtitle={entry.note ? isolateText(entry.note) : formatWeekdays(entry)}
                value={t(yearCount === count ? 'common.dayCount' : 'vacation.partialDayCount', { count, yearCount })}
                subtitleLineCount={2}
                paddingVertical="m"
                onPress={() => onPress(entry)}
            />
            <SyncError
                recordIds={entry.days.map((day) => day.id)}
                marginTop="none"
                paddingHorizontal="l"
                paddingBottom="m"
            />
        </>
    );
}

/** An entry that spans both years shows how many of its days belong to `internshipYear`. */
export default function VacationSection({ title, entries, internshipYear, onEntryPress }) {
    if (entries.length === 0) {
        return null;
    }
    return (
        <>
            <SectionLabel title={title} />
            <RowGroup>
                {entries.map((entry) => (
                    <EntryRow
                        key={entry.startDate}
                        entry={entry}
                        internshipYear={internshipYear}
                        onPress={onEntryPress}
                    />
                ))}
            </RowGroup>
        </>
    );
}
