import Calendar from 'lucide-react-native/icons/calendar';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useController } from 'react-hook-form';

import { INTERNSHIP_YEARS, getInternshipYear, moveStartToYear } from '../../domain/internship';
import { useToday } from '../../hooks/useClock';
import { useDialog } from '../../hooks/useDialog';
import { usePicker } from '../../hooks/usePicker';
import { t } from '../../i18n';
import { formatDate, formatInlineDate } from '../../i18n/format';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import SegmentedControl from '../common/SegmentedControl';

/** The start date, and the current year, which is derived from it. */
export default function StartDateField({ control }) {
    const dialog = useDialog();
    const { pickDate } = usePicker();
    const today = useToday();
    const {
        field: { value: internshipStart, onChange },
    } = useController({ control, name: 'internshipStart' });
    const currentYear = getInternshipYear(today, internshipStart);

    async function handleDatePress() {
        const date = await pickDate({ title: t('onboarding.startDate'), value: internshipStart });
        if (date) {
            onChange(date);
        }
    }

    async function handleYearChange(year) {
        if (year === currentYear) {
            return;
        }
        const movedStart = moveStartToYear(internshipStart, year, today);
        const isConfirmed = await dialog.confirm({
            title: t('onboarding.moveStart.title', { date: formatInlineDate(movedStart, 'dayMonthYear') }),
            message: t('onboarding.moveStart.message', {
                date: formatInlineDate(internshipStart, 'dayMonthYear'),
                year: currentYear,
            }),
            confirmLabel: t('onboarding.moveStart.confirm'),
        });
        if (isConfirmed) {
            onChange(movedStart);
        }
    }

    const yearControl = (
        <SegmentedControl
            label={t('onboarding.currentYear')}
            options={INTERNSHIP_YEARS.map((year) => ({ value: year, label: String(year) }))}
            value={currentYear}
            onChange={handleYearChange}
            minWidth={104}
        />
    );

    return (
        <RowGroup>
            <Row
                icon={Calendar}
                title={t('onboarding.startDate')}
                value={formatDate(internshipStart, 'dayMonthYear')}
                onPress={handleDatePress}
            />
            <Row icon={GraduationCap} title={t('onboarding.currentYear')} trailing={yearControl} paddingVertical="xs" />
        </RowGroup>
    );
}
