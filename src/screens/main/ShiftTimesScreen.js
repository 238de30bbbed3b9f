import { useState } from 'react';

import Button from '../../components/common/Button';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import ShiftTimesCard from '../../components/settings/ShiftTimesCard';
import { isDeepEqual, pickChangedFields } from '../../domain/collections';
import { DEFAULT_SHIFT_TIMES, SHIFT_TYPES } from '../../domain/shifts';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfile, useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { updateProfile } from '../../store/actions/profileActions';

export default function ShiftTimesScreen() {
    const userStore = useUserStore();
    const { defaultShiftTimes } = useProfile();
    const [initialTimes] = useState(defaultShiftTimes);
    const [timesByType, setTimesByType] = useState(initialTimes);
    const leaveScreen = useDiscardGuard(!isDeepEqual(timesByType, initialTimes));
    const save = useAction(async () => {
        const changedTimes = pickChangedFields(timesByType, initialTimes);
        await updateProfile(userStore, { defaultShiftTimes: { ...defaultShiftTimes, ...changedTimes } });
        leaveScreen();
    });

    return (
        <StackScreen
            isModal
            title={t('settings.shiftTimes.title')}
            footer={<Button label={t('common.save')} onPress={save.run} />}
        >
            <Text color="textSecondary" paddingHorizontal="xs">
                {t('settings.shiftTimes.message')}
            </Text>
            {SHIFT_TYPES.map((type) => (
                <ShiftTimesCard
                    key={type}
                    type={type}
                    times={timesByType[type]}
                    onChange={(times) => setTimesByType({ ...timesByType, [type]: times })}
                />
            ))}
            {!isDeepEqual(timesByType, DEFAULT_SHIFT_TIMES) && (
                <Button
                    label={t('settings.shiftTimes.reset')}
                    variant="text"
                    isCompact
                    onPress={() => setTimesByType(DEFAULT_SHIFT_TIMES)}
                />
            )}
        </StackScreen>
    );
}
