import CloudOff from 'lucide-react-native/icons/cloud-off';

import { toDateKey, toTimeKey } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatDate, joinDetails } from '../../i18n/format';
import Box from '../common/Box';
import Notice from '../common/Notice';
import Spinner from '../common/Spinner';
import Text from '../common/Text';

function formatLastUpdate(updatedAt, today) {
    const date = toDateKey(updatedAt);
    const values = { date: formatDate(date), time: toTimeKey(updatedAt) };
    return t(date === today ? 'calendar.updatedToday' : 'calendar.updatedOn', values);
}

/** Says how current the colleagues' shifts are. Dates that were never loaded must not read as days off. */
export default function ColleagueStatus({ groupName, isLoaded }) {
    const today = useToday();
    const { isOffline, updatedAt } = useUserState((state) => ({
        isOffline: state.isOffline,
        updatedAt: state.colleaguesUpdatedAt,
    }));

    if (!isLoaded) {
        return isOffline ? (
            <Notice icon={CloudOff} message={t('calendar.colleaguesNotLoaded')} />
        ) : (
            <Box padding="m">
                <Spinner />
            </Box>
        );
    }
    return (
        <Text variant="caption" textAlign="center">
            {joinDetails(
                groupName,
                isOffline && updatedAt ? formatLastUpdate(updatedAt, today) : t('calendar.upToDate'),
            )}
        </Text>
    );
}
