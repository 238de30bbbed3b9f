import { groupColleaguesOnDuty } from '../../domain/colleagues';
import { getDayRange } from '../../domain/dates';
import { useColleagues } from '../../hooks/useColleagues';
import { t } from '../../i18n';
import { formatDepartment, formatShiftType, formatTimeRange, joinDetails, joinList } from '../../i18n/format';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import SectionLabel from '../common/SectionLabel';
import ShiftChip from '../shifts/ShiftChip';
import ColleagueStatus from './ColleagueStatus';

function DutyRow({ shift, names, isFromPreviousDay }) {
    const times = isFromPreviousDay ? t('calendar.untilMorning', { time: shift.end }) : formatTimeRange(shift);
    const subtitle = joinDetails(times, formatDepartment(shift.department));
    return (
        <Row
            accessible
            aria-label={joinList([formatShiftType(shift.type), ...names, subtitle])}
            leading={<ShiftChip type={shift.type} />}
            title={joinList(names)}
            subtitle={subtitle}
        />
    );
}

export default function DayColleagues({ date }) {
    const { group, members, shifts, isLoaded } = useColleagues(getDayRange(date));
    if (!group) {
        return null;
    }
    const { entries, colleagueCount } = groupColleaguesOnDuty({ members, shifts, date });
    const hasColleagues = isLoaded && colleagueCount > 0;

    return (
        <>
            <SectionLabel
                title={hasColleagues ? t('calendar.onDutyCount', { count: colleagueCount }) : t('calendar.onDuty')}
            />
            {isLoaded && (
                <RowGroup>
                    {entries.map(({ key, ...entry }) => (
                        <DutyRow key={key} {...entry} />
                    ))}
                    {!hasColleagues && <Row title={t('calendar.nobodyOnDuty')} color="textSecondary" />}
                </RowGroup>
            )}
            <ColleagueStatus groupName={group.name} isLoaded={isLoaded} />
        </>
    );
}
