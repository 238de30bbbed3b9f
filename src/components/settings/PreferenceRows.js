import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';

import { FIRST_DAYS_OF_WEEK } from '../../domain/dates';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useProfile, useUserStore } from '../../hooks/useUserStore';
import { LANGUAGES, t } from '../../i18n';
import { updateProfile } from '../../store/actions/profileActions';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import SettingChoiceRow from './SettingChoiceRow';

export default function PreferenceRows({ onShiftTimesPress }) {
    const session = useSession();
    const language = useSessionState((state) => state.language);
    const userStore = useUserStore();
    const { firstDayOfWeek } = useProfile();

    return (
        <RowGroup>
            <SettingChoiceRow
                icon={Languages}
                title={t('settings.language')}
                message={t('settings.languageMessage')}
                options={['system', ...LANGUAGES].map((value) => ({ value, title: t(`settings.languages.${value}`) }))}
                value={language}
                onChange={session.setLanguage}
            />
            <SettingChoiceRow
                icon={CalendarDays}
                title={t('settings.weekStart')}
                message={t('settings.weekStartMessage')}
                options={FIRST_DAYS_OF_WEEK.map((value) => ({ value, title: t(`settings.weekdays.${value}`) }))}
                value={firstDayOfWeek}
                onChange={(value) => updateProfile(userStore, { firstDayOfWeek: value })}
            />
            <Row icon={Clock} title={t('settings.shiftTimes.title')} onPress={onShiftTimesPress} />
        </RowGroup>
    );
}
