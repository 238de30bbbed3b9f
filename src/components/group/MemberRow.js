import { getWidgetState } from '../../domain/shifts';
import { useNow } from '../../hooks/useClock';
import { useToast } from '../../hooks/useToast';
import { useUserState, useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatTodayShift } from '../../i18n/duty';
import { joinDetails } from '../../i18n/format';
import { setMemberVisibility } from '../../store/actions/groupActions';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import Row from '../common/Row';
import SwitchRow from '../common/SwitchRow';

/** `shifts` holds the member's shifts of yesterday and today, or is `null` while they are not loaded. */
export default function MemberRow({ member, isOwner, shifts }) {
    const userStore = useUserStore();
    const toast = useToast();
    const now = useNow();
    const isHidden = useUserState((state) => Boolean(state.preferences.hiddenMemberIds?.includes(member.id)));
    const duty = shifts ? formatTodayShift(getWidgetState(shifts, now).todayShift, now) : t('group.dutyUnknown');
    const avatar = <Avatar name={member.displayName} size={34} isSubtle />;

    if (member.id === userStore.userId) {
        return (
            <Row
                leading={avatar}
                title={t('group.ownName', { name: member.displayName })}
                subtitle={duty}
                badge={isOwner && <Badge label={t('group.owner')} />}
            />
        );
    }
    return (
        <SwitchRow
            leading={avatar}
            title={member.displayName}
            subtitle={joinDetails(isOwner && t('group.owner'), isHidden ? t('group.hidden') : duty)}
            accessibilityHint={t('group.showInCalendar')}
            isOn={!isHidden}
            onChange={(isVisible) => setMemberVisibility(userStore, member.id, isVisible).catch(toast.showError)}
        />
    );
}
