import { useMemo } from 'react';
import { FlatList } from 'react-native';

import { groupShiftsByUser } from '../../domain/colleagues';
import { getDayRange } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useColleagues } from '../../hooks/useColleagues';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useRecordsAroundRange } from '../../hooks/useRecordsAroundRange';
import { useUserStore } from '../../hooks/useUserStore';
import GroupedListItem from '../common/GroupedListItem';
import MemberRow from './MemberRow';

/** The group's members with their duty now, the user first. */
export default function MemberList({ group, header, footer }) {
    const { userId } = useUserStore();
    const contentStyle = useListContentStyle();
    const todayRange = getDayRange(useToday());
    const { shifts: ownShifts } = useRecordsAroundRange(todayRange);
    const { shifts, isLoaded } = useColleagues(todayRange);
    const shiftsByUser = useMemo(() => groupShiftsByUser(shifts), [shifts]);
    const members = [
        ...group.members.filter(({ id }) => id === userId),
        ...group.members.filter(({ id }) => id !== userId),
    ];

    function getMemberShifts(member) {
        if (member.id === userId) {
            return ownShifts;
        }
        return isLoaded ? (shiftsByUser.get(member.id) ?? []) : null;
    }

    return (
        <FlatList
            data={members}
            renderItem={({ item, index }) => (
                <GroupedListItem isFirst={index === 0} isLast={index === members.length - 1}>
                    <MemberRow member={item} isOwner={item.id === group.ownerId} shifts={getMemberShifts(item)} />
                </GroupedListItem>
            )}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            windowSize={5}
            contentContainerStyle={contentStyle}
        />
    );
}
