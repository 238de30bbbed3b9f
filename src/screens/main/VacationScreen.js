import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import SegmentedControl from '../../components/common/SegmentedControl';
import TabScreen from '../../components/common/TabScreen';
import BalanceCard from '../../components/vacation/BalanceCard';
import VacationSection from '../../components/vacation/VacationSection';
import { INTERNSHIP_YEARS, getInternshipYear, getInternshipYearRange } from '../../domain/internship';
import { countDaysInYear, getVacationBalance, groupVacationEntries } from '../../domain/vacation';
import { useToday } from '../../hooks/useClock';
import { useProfile, useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { selectAllRecords } from '../../store/selectors';

/** Route params: `{ internshipYear }` selects the visible year. Without it the screen follows today. */
export default function VacationScreen({ navigation, route }) {
    const today = useToday();
    const profile = useProfile();
    const vacationDays = selectAllRecords(useUserState((state) => state.vacationDays));

    const currentYear = getInternshipYear(today, profile.internshipStart);
    const internshipYear = route.params?.internshipYear ?? currentYear;
    const yearRange = getInternshipYearRange(internshipYear, profile.internshipStart);
    const entries = groupVacationEntries(vacationDays).filter(
        (entry) => countDaysInYear(entry.days, internshipYear, profile.internshipStart) > 0,
    );
    const upcomingEntries = entries.filter((entry) => entry.endDate >= today);
    const pastEntries = entries.filter((entry) => entry.endDate < today).reverse();

    function handleAddPress() {
        // Year 2 also holds every date after yearRange.endDate.
        const isInProgress = internshipYear === currentYear && today >= yearRange.startDate;
        navigation.navigate('VacationEditor', { date: isInProgress ? today : yearRange.startDate });
    }

    const sectionProps = { internshipYear, onEntryPress: (entry) => navigation.navigate('VacationEditor', { entry }) };

    return (
        <TabScreen title={t('common.tabs.Vacation')}>
            <SegmentedControl
                label={t('vacation.internshipYear')}
                options={INTERNSHIP_YEARS.map((year) => ({ value: year, label: t('common.internshipYear', { year }) }))}
                value={internshipYear}
                onChange={(year) => navigation.setParams({ internshipYear: year === currentYear ? undefined : year })}
            />
            <BalanceCard yearRange={yearRange} balance={getVacationBalance(profile, vacationDays, internshipYear)} />
            <Button icon={Plus} label={t('vacation.add')} onPress={handleAddPress} />
            <VacationSection title={t('vacation.upcoming')} entries={upcomingEntries} {...sectionProps} />
            <VacationSection title={t('vacation.taken')} entries={pastEntries} {...sectionProps} />
            {entries.length === 0 && (
                <EmptyState
                    icon={TreePalm}
                    title={t('vacation.emptyTitle', { year: internshipYear })}
                    message={t('vacation.emptyMessage')}
                    paddingVertical="s"
                />
            )}
        </TabScreen>
    );
}
