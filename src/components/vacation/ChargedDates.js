import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import Box from '../common/Box';
import Icon from '../common/Icon';
import SectionLabel from '../common/SectionLabel';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

function DateCheckbox({ date, isChecked, onToggle }) {
    const color = isChecked ? 'onVacation' : 'textSecondary';
    return (
        <Touchable
            role="checkbox"
            label={formatDate(date)}
            aria-checked={isChecked}
            onPress={() => onToggle(date)}
            width="48.5%"
            minHeight={MIN_TARGET_SIZE}
            flexDirection="row"
            alignItems="center"
            gap="s"
            paddingHorizontal="m"
            borderRadius="field"
            borderWidth={1}
            borderColor={isChecked ? 'vacationContainer' : 'border'}
            backgroundColor={isChecked ? 'vacationContainer' : 'surface'}
        >
            <Icon icon={isChecked ? SquareCheck : Square} color={color} />
            <Text variant="control" color={color} flexShrink={1}>
                {formatDate(date)}
            </Text>
        </Touchable>
    );
}

export default function ChargedDates({ preview: { availableDates, chargedDates }, onToggle }) {
    if (availableDates.length === 0) {
        return null;
    }
    return (
        <>
            <SectionLabel
                title={t('vacation.chargedDates')}
                trailingTitle={t('common.dayCount', { count: chargedDates.length })}
            />
            <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" rowGap="s">
                {availableDates.map((date) => (
                    <DateCheckbox key={date} date={date} isChecked={chargedDates.includes(date)} onToggle={onToggle} />
                ))}
            </Box>
            <Text variant="caption" paddingHorizontal="xs">
                {t('vacation.untickHint')}
            </Text>
        </>
    );
}
