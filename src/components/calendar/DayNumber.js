import { useTheme } from '@shopify/restyle';
import { StyleSheet, View } from 'react-native';

import Text from '../common/Text';

const styles = StyleSheet.create({
    circle: { minWidth: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
});

export default function DayNumber({ date, isToday }) {
    const { colors } = useTheme();
    return (
        <View style={[styles.circle, isToday && { backgroundColor: colors.selected }]}>
            <Text
                variant="control"
                fontSize={13}
                color={isToday ? 'onSelected' : 'textPrimary'}
                maxFontSizeMultiplier={1.1}
            >
                {Number(date.slice(8))}
            </Text>
        </View>
    );
}
