import Box from '../common/Box';
import ProgressBar from '../common/ProgressBar';

const MAX_SEGMENT_COUNT = 21;
const METER_HEIGHT = 12;

/** Decorative: one segment per day, filled when used, or a bar where the segments would be too narrow. */
export default function AllowanceMeter({ allowance, usedCount }) {
    if (allowance === 0 || allowance > MAX_SEGMENT_COUNT) {
        return <ProgressBar ratio={usedCount / Math.max(allowance, 1)} color="onVacation" height={METER_HEIGHT} />;
    }
    return (
        <Box aria-hidden flexDirection="row" gap="xs">
            {Array.from({ length: allowance }, (_, index) => (
                <Box
                    key={index}
                    flex={1}
                    height={METER_HEIGHT}
                    borderWidth={1}
                    borderRadius="chip"
                    borderColor={index < usedCount ? 'onVacation' : 'textSecondary'}
                    backgroundColor={index < usedCount ? 'onVacation' : 'transparent'}
                    opacity={index < usedCount ? 1 : 0.5}
                />
            ))}
        </Box>
    );
}
