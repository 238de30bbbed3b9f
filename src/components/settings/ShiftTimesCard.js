import { getShiftMinutes, isOvernight } from '../../domain/shifts';
import { usePicker } from '../../hooks/usePicker';
import { t } from '../../i18n';
import { formatHours, formatShiftType, joinList } from '../../i18n/format';
import Box from '../common/Box';
import Card from '../common/Card';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ShiftChip from '../shifts/ShiftChip';

// A date without a summer-time change, so that the duration is the usual one.
const REFERENCE_DATE = '2001-01-15';

/** The default `times` (`{ start, end }`) of one shift type. */
export default function ShiftTimesCard({ type, times, onChange }) {
    const { pickTime } = usePicker();
    const typeName = formatShiftType(type);
    const labels = {
        start: t('shifts.start'),
        end: t(isOvernight(times) ? 'settings.shiftTimes.endsNextDay' : 'shifts.end'),
    };

    async function handleTimePress(name) {
        const time = await pickTime({ title: joinList([typeName, t(`shifts.${name}`)]), value: times[name] });
        if (time) {
            onChange({ ...times, [name]: time });
        }
    }

    return (
        <Card gap="m">
            <Box flexDirection="row" alignItems="center" gap="m">
                <ShiftChip type={type} />
                <Text variant="bodyStrong" role="heading" flex={1}>
                    {typeName}
                </Text>
                <Text color="textSecondary">
                    {formatHours(getShiftMinutes({ date: REFERENCE_DATE, ...times }) / 60)}
                </Text>
            </Box>
            <Box flexDirection="row" gap="s">
                {Object.entries(labels).map(([name, label]) => (
                    <Touchable
                        key={name}
                        label={joinList([typeName, label, times[name]])}
                        onPress={() => handleTimePress(name)}
                        flex={1}
                        justifyContent="space-between"
                        paddingHorizontal="m"
                        paddingVertical="s"
                        borderRadius="field"
                        borderWidth={1}
                        borderColor="border"
                        backgroundColor="background"
                    >
                        <Text variant="caption">{label}</Text>
                        <Text variant="title" isTabular maxFontSizeMultiplier={1.4}>
                            {times[name]}
                        </Text>
                    </Touchable>
                ))}
            </Box>
        </Card>
    );
}
