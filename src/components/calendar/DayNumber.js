import { useTheme } from '@shopify/restyle';
import { StyleSheet } from 'react-native';

import GridText from '../common/GridText';

const styles = StyleSheet.create({
    regular: { fontSize: 13, lineHeight: 22, minWidth: 22, borderRadius: 11, overflow: 'hidden' },
    compact: { fontSize: 12, lineHeight: 18, minWidth: 20, borderRadius: 9, overflow: 'hidden' },
});

export default function DayNumber({ date, isToday, isCompact = false }) {
    const { colors } = useTheme();
    return (
        <GridText
            color={isToday ? 'onSelected' : 'textPrimary'}
            style={[isCompact ? styles.compact : styles.regular, isToday && { backgroundColor: colors.selected }]}
        >
            {Number(date.slice(8))}
        </GridText>
    );
}
