import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { t } from '../../i18n';
import Box from '../common/Box';
import Icon from '../common/Icon';
import Text from '../common/Text';

function getWarning({ overlaps, vacationShifts }) {
    if (overlaps.length > 0) {
        return t('quickFill.overlapStatus', { count: overlaps.length });
    }
    return vacationShifts.length > 0 ? t('quickFill.vacationStatus', { count: vacationShifts.length }) : null;
}

/** The line above the grid. It carries the main warning, because a small screen hides the notices below the grid. */
export default function QuickFillStatus({ plan, isRepeating }) {
    const warning = isRepeating ? null : getWarning(plan);
    const hint = t(isRepeating ? 'quickFill.repeatHint' : 'quickFill.hint');
    return (
        <Box flexDirection="row" alignItems="center" gap="s" paddingHorizontal="xs">
            {warning && <Icon icon={TriangleAlert} size={16} color="danger" />}
            <Text fontSize={14} color={warning ? 'danger' : 'textSecondary'} flex={1}>
                {warning ?? hint}
            </Text>
        </Box>
    );
}
