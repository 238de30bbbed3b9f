import { useTheme } from '@shopify/restyle';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { isRightToLeft, t } from '../../i18n';
import { CHIP_ICON_PATHS } from '../../theme/chipIconPaths';
import { TONES } from '../../theme/palette';
import GridText from '../common/GridText';

const styles = StyleSheet.create({
    chip: { alignSelf: 'stretch', height: 22, marginHorizontal: 1, flexDirection: 'row', borderRadius: 7, gap: 1.5 },
    insetChip: { height: 18, marginHorizontal: 3.5, borderRadius: 6, gap: 1 },
    compactChip: { height: 16, borderRadius: 5 },
    splitChip: { overflow: 'hidden' },
    segment: { flexGrow: 1, flexShrink: 1 },
    centered: { alignItems: 'center', justifyContent: 'center' },
});

function renderLabel(type, fontSize) {
    return (
        <GridText color={TONES[type].foreground} style={{ fontSize, lineHeight: 16 }}>
            {t(`common.chips.${type}`)}
        </GridText>
    );
}

/**
 * The chip of a grid cell. `chipTypes` is a comma-separated list: several types split the chip and drop their icons.
 * `isInset` shrinks it to fit inside a selected cell's outline, and `isCompact` to fit a cell of 44 points.
 */
function GridChip({ chipTypes, isInset = false, isCompact = false }) {
    const { colors } = useTheme();
    const types = chipTypes.split(',');
    const chipStyle = [styles.chip, isInset && styles.insetChip, isCompact && styles.compactChip];
    const getBackgroundStyle = (type) => ({ backgroundColor: colors[TONES[type].background] });

    if (types.length > 1) {
        return (
            <View style={[chipStyle, styles.splitChip]}>
                {types.map((type, index) => (
                    <View key={index} style={[styles.segment, styles.centered, getBackgroundStyle(type)]}>
                        {renderLabel(type, 9)}
                    </View>
                ))}
            </View>
        );
    }

    const [type] = types;
    // The Arabic labels are whole words.
    const fontSize = isRightToLeft() || isInset || isCompact ? 10 : 11;
    return (
        <View style={[chipStyle, styles.centered, getBackgroundStyle(type)]}>
            <Svg width={11} height={11} viewBox="0 0 24 24">
                <Path
                    d={CHIP_ICON_PATHS[type]}
                    fill="none"
                    stroke={colors[TONES[type].foreground]}
                    strokeWidth={2.4}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
            {renderLabel(type, fontSize)}
        </View>
    );
}

export default memo(GridChip);
