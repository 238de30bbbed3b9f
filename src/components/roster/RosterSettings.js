import Calendar from 'lucide-react-native/icons/calendar';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Table2 from 'lucide-react-native/icons/table-2';
import User from 'lucide-react-native/icons/user';

import { addMonthsToMonthKey } from '../../domain/dates';
import { useDialog } from '../../hooks/useDialog';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import { formatSheetSummary } from './formatRoster';

const MONTH_OFFSETS = [-2, -1, 0, 1, 2, 3];

/** What the import is based on. A row is shown once its value is known, and changes it. */
export default function RosterSettings({
    source,
    onChangeSource,
    sheet,
    onSheetChange,
    name,
    onChangeName,
    monthKey,
    onMonthChange,
}) {
    const dialog = useDialog();

    async function handleSheetPress() {
        const sheetName = await dialog.choose({
            title: t('roster.sheetQuestion'),
            selectedValue: sheet.name,
            options: source.sheets.map((option) => ({
                value: option.name,
                title: option.name,
                subtitle: formatSheetSummary(option),
            })),
        });
        if (sheetName !== undefined) {
            onSheetChange(source.sheets.find((option) => option.name === sheetName));
        }
    }

    async function handleMonthPress() {
        const newMonthKey = await dialog.choose({
            title: t('roster.monthQuestion'),
            message: t('roster.monthHint'),
            selectedValue: monthKey,
            options: MONTH_OFFSETS.map((offset) => addMonthsToMonthKey(monthKey, offset)).map((value) => ({
                value,
                title: formatMonth(value),
            })),
        });
        if (newMonthKey) {
            onMonthChange(newMonthKey);
        }
    }

    return (
        <RowGroup>
            <Row
                icon={source.fileName ? FileSpreadsheet : MessageSquareText}
                title={source.fileName ?? t('roster.pastedText')}
                value={t('roster.change')}
                onPress={onChangeSource}
            />
            {sheet && source.sheets.length > 1 && (
                <Row icon={Table2} title={t('roster.sheet')} value={sheet.name} onPress={handleSheetPress} />
            )}
            {name && <Row icon={User} title={t('roster.yourName')} value={name} onPress={onChangeName} />}
            {monthKey && (
                <Row
                    icon={Calendar}
                    title={t('roster.month')}
                    value={formatMonth(monthKey)}
                    onPress={handleMonthPress}
                />
            )}
        </RowGroup>
    );
}
