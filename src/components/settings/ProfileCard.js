import { getInternshipYear } from '../../domain/internship';
import { useToday } from '../../hooks/useClock';
import { useSyncErrorText } from '../../hooks/useSyncErrorText';
import { useProfile } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { joinDetails, joinList } from '../../i18n/format';
import Avatar from '../common/Avatar';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import SyncError from '../common/SyncError';

export default function ProfileCard({ onPress }) {
    const { id, displayName, programme, internshipStart } = useProfile();
    const year = getInternshipYear(useToday(), internshipStart);
    const subtitle = joinDetails(t(`onboarding.programmes.${programme}`), t('common.internshipYear', { year }));
    const syncErrorText = useSyncErrorText([id]);
    return (
        <RowGroup>
            <Row
                leading={<Avatar name={displayName} />}
                title={displayName}
                subtitle={subtitle}
                label={joinList([displayName, subtitle, syncErrorText])}
                accessibilityHint={t('settings.profileHint')}
                paddingVertical="m"
                onPress={onPress}
            >
                <SyncError recordIds={[id]} />
            </Row>
        </RowGroup>
    );
}
