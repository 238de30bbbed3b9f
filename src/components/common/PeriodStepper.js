import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { t } from '../../i18n';
import Box from './Box';
import IconButton from './IconButton';

const LABEL_KEYS = {
    month: { previous: 'common.previousMonth', next: 'common.nextMonth' },
    week: { previous: 'common.previousWeek', next: 'common.nextWeek' },
};

/** Arrows around `children`. `unit` is 'month' or 'week', and `onStep` receives -1 or 1. */
export default function PeriodStepper({ unit = 'month', onStep, isNextDisabled = false, children, ...props }) {
    return (
        <Box flexDirection="row" alignItems="center" justifyContent="space-between" {...props}>
            <IconButton
                variant="plain"
                icon={ChevronLeft}
                isDirectional
                label={t(LABEL_KEYS[unit].previous)}
                onPress={() => onStep(-1)}
            />
            {children}
            <IconButton
                variant="plain"
                icon={ChevronRight}
                isDirectional
                label={t(LABEL_KEYS[unit].next)}
                disabled={isNextDisabled}
                onPress={() => onStep(1)}
            />
        </Box>
    );
}
