import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { t } from '../../i18n';
import { formatShiftType, formatTimeRange, joinDetails, joinList } from '../../i18n/format';
import ChoiceRow from '../common/ChoiceRow';
import Icon from '../common/Icon';
import Row from '../common/Row';
import ShiftChip from '../shifts/ShiftChip';
import { formatRosterDate } from './formatRoster';

const WARNING_ICONS = { clash: TriangleAlert, rosterClash: TriangleAlert, vacation: TreePalm, cancelled: Ban };

function formatWarning({ status, replacedShifts, otherShift }) {
    const shifts = otherShift ? [otherShift] : replacedShifts;
    // The word joiner keeps a range of times on one line.
    const descriptions = shifts.map(
        (shift) => `${formatShiftType(shift.type)} ${formatTimeRange(shift).replace('–', '–\u2060')}`,
    );
    return t(`roster.warnings.${status}`, { shifts: joinList(descriptions) });
}

/** `item` is an element of `buildPreviewItems`. */
export default function PreviewShiftRow({ item, monthKey, isSelected, onToggle }) {
    const { shift, status } = item;
    const date = formatRosterDate(shift.date, monthKey);
    const type = formatShiftType(shift.type);
    const times = formatTimeRange(shift);
    const checkboxProps = { role: 'checkbox', isChecked: isSelected, onPress: () => onToggle(item) };

    if (WARNING_ICONS[status]) {
        const isTimeChange = item.replacedShifts.some((savedShift) => savedShift.type === shift.type);
        return (
            <ChoiceRow
                icon={WARNING_ICONS[status]}
                title={joinDetails(date, type, isTimeChange && times)}
                subtitle={formatWarning(item)}
                {...checkboxProps}
            />
        );
    }
    const label = joinList([date, type, times]);
    const rowProps = { leading: <ShiftChip type={shift.type} />, title: date, subtitle: times };
    return status === 'new' ? (
        <ChoiceRow label={label} {...rowProps} {...checkboxProps} />
    ) : (
        <Row accessible aria-label={label} trailing={<Icon icon={Check} color="success" />} {...rowProps} />
    );
}
