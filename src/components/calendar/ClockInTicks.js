import { useTheme } from '@shopify/restyle';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

const MAX_TICK_COUNT = 2;
const ROW_STYLE = { flexDirection: 'row' };

export default function ClockInTicks({ count, size = 11 }) {
    const { colors } = useTheme();
    return (
        <View style={ROW_STYLE}>
            {Array.from({ length: Math.min(count, MAX_TICK_COUNT) }, (_, index) => (
                <Check key={index} size={size} strokeWidth={3} color={colors.success} />
            ))}
        </View>
    );
}
