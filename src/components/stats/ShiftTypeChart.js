import { SHIFT_TYPES } from '../../domain/shifts';
import { t } from '../../i18n';
import Box from '../common/Box';
import Card from '../common/Card';
import Text from '../common/Text';
import ShiftTypeBar from './ShiftTypeBar';

/** The bars are flex children rather than one drawing, so they mirror with the layout and their labels scale. */
export default function ShiftTypeChart({ stats: { countByType, hoursByType } }) {
    const maxCount = Math.max(...Object.values(countByType));
    return (
        <Card>
            <Text variant="label" role="heading">
                {t('stats.byType')}
            </Text>
            <Box flexDirection="row" marginTop="s">
                {SHIFT_TYPES.map((type) => (
                    <ShiftTypeBar
                        key={type}
                        type={type}
                        count={countByType[type]}
                        hours={hoursByType[type]}
                        ratio={countByType[type] / maxCount}
                    />
                ))}
            </Box>
        </Card>
    );
}
