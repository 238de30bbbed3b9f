import { t } from '../../i18n';
import { TONES } from '../../theme/palette';
import Box from '../common/Box';
import Icon from '../common/Icon';
import Text from '../common/Text';
import { SHIFT_ICONS } from './shiftIcons';

/** The icon and letters of a shift type or of 'vacation', for rows. `isTile` stacks them in a square. */
export default function ShiftChip({ type, isTile = false }) {
    const { background, foreground } = TONES[type];
    return (
        <Box
            aria-hidden
            minWidth={isTile ? 46 : 50}
            minHeight={isTile ? 46 : 22}
            flexDirection={isTile ? 'column' : 'row'}
            alignItems="center"
            justifyContent="center"
            columnGap="xs"
            paddingHorizontal="xs"
            borderRadius={isTile ? 'field' : 'chip'}
            backgroundColor={background}
        >
            <Icon
                icon={SHIFT_ICONS[type]}
                size={isTile ? 18 : 12}
                strokeWidth={isTile ? 1.8 : 2.2}
                color={foreground}
            />
            <Text variant="chip" color={foreground} maxFontSizeMultiplier={1.3}>
                {t(`common.chips.${type}`)}
            </Text>
        </Box>
    );
}
