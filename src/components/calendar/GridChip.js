import { useTheme } from '@shopify/restyle';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { TONES } from '../../theme/palette';
import Text from '../common/Text';
import { SHIFT_ICONS } from '../shifts/shiftIcons';

const styles = StyleSheet.create({
    chip: {
        alignSelf: 'stretch',
        height: 22,
        marginHorizontal: 1.5,
        flexDirection: 'row',
        gap: 1,
        borderRadius: 7,
        overflow: 'hidden',
    },
    segment: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
});

/** The chip of a grid cell. `chipTypes` is a comma-separated list: several types split the chip and drop their icons. */
function GridChip({ chipTypes }) {
    const { colors } = useTheme();
    const types = chipTypes.split(',');
    const isSplit = types.length > 1;

    return (
        <View style={styles.chip}>
            {types.map((type, index) => {
                const { background, foreground } = TONES[type];
                const TypeIcon = SHIFT_ICONS[type];
                return (
                    <View key={index} style={[styles.segment, { backgroundColor: colors[background] }]}>
                        {!isSplit && <TypeIcon size={11} strokeWidth={2.4} color={colors[foreground]} />}
                        <Text variant="chip" color={foreground} fontSize={isSplit ? 9 : 11} maxFontSizeMultiplier={1}>
                            {t(`common.chips.${type}`)}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

export default memo(GridChip);
