import CircleCheck from 'lucide-react-native/icons/circle-check';

import { SHIFT_TYPES } from '../../domain/shifts';
import { useServices } from '../../hooks/useServices';
import { useUserState } from '../../hooks/useUserStore';
import { formatShiftType, formatTimeRange } from '../../i18n/format';
import { TONES } from '../../theme/palette';
import Box from '../common/Box';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { SHIFT_ICONS } from './shiftIcons';

/** One tile per shift type, with its default times. */
export default function ShiftTypePicker({ value, onChange }) {
    const { haptics } = useServices();
    const defaultShiftTimes = useUserState((state) => state.profile.defaultShiftTimes);

    function handleTypePress(type) {
        haptics.playSelection();
        onChange(type);
    }

    return (
        <Box role="radiogroup" flexDirection="row" style={{ marginHorizontal: -4 }}>
            {SHIFT_TYPES.map((type) => {
                const { background, foreground } = TONES[type];
                return (
                    <Touchable
                        key={type}
                        role="radio"
                        label={formatShiftType(type)}
                        aria-checked={type === value}
                        onPress={() => handleTypePress(type)}
                        flex={1}
                        borderWidth={2}
                        borderRadius="card"
                        borderColor={type === value ? 'selected' : 'transparent'}
                        style={{ padding: 2 }}
                    >
                        <Box
                            flexGrow={1}
                            alignItems="center"
                            justifyContent="center"
                            paddingVertical="s"
                            borderRadius="control"
                            backgroundColor={background}
                        >
                            <Icon icon={SHIFT_ICONS[type]} color={foreground} />
                            <Text
                                variant="bodyStrong"
                                color={foreground}
                                textAlign="center"
                                maxFontSizeMultiplier={1.3}
                            >
                                {formatShiftType(type)}
                            </Text>
                            <Text variant="caption" color={foreground} maxFontSizeMultiplier={1.1}>
                                {formatTimeRange(defaultShiftTimes[type])}
                            </Text>
                            {type === value && (
                                <Box position="absolute" top={6} end={6}>
                                    <Icon icon={CircleCheck} size={16} color={foreground} />
                                </Box>
                            )}
                        </Box>
                    </Touchable>
                );
            })}
        </Box>
    );
}
