import { useTheme } from '@shopify/restyle';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRightToLeft, t } from '../../i18n';
import { TONES } from '../../theme/palette';
import Text from '../common/Text';
import { SHIFT_ICONS } from '../shifts/shiftIcons';

const SPLIT_FONT_SIZE = 9;

const styles = StyleSheet.create({
    chip: {
        alignSelf: 'stretch',
        height: 22,
        marginHorizontal: 1,
        flexDirection: 'row',
        gap: 1,
        borderRadius: 7,
        overflow: 'hidden',
    },
    segment: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 1.5 },
});

/** The chip of a grid cell. `chipTypes` is a comma-separated list: several types split the chip and drop their icons. */
function GridChip({ chipTypes }) {
    const { colors } = useTheme();
    const types = chipTypes.split(',');
    const isSplit = types.length > 1;
    // The Arabic labels are whole words.
    const fontSize = isRightToLeft() ? 10 : 11;

    return (
        <View style={styles.chip}>
            {types.map((type, index) => {
                const { background, foreground } = TONES[type];
                const TypeIcon = SHIFT_ICONS[type];
                return (
                    <View key={index} style={[styles.segment, { backgroundColor: colors[background] }]}>
                        {!isSplit && <TypeIcon size={11} strokeWidth={2.4} color={colors[foreground]} />}
                        <Text
                            variant="chip"
                            color={foreground}
                            fontSize={isSplit ? SPLIT_FONT_SIZE : fontSize}
                            maxFontSizeMultiplier={1}
                        >
                            {t(`common.chips.${type}`)}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

export default memo(GridChip);
