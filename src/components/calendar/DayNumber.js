import { useTheme } from '@shopify/restyle';

import Text from '../common/Text';

const CIRCLE_STYLE = { minWidth: 22, borderRadius: 11, overflow: 'hidden' };

export default function DayNumber({ date, isToday }) {
    const { colors } = useTheme();
    return (
        <Text
            variant="control"
            fontSize={13}
            lineHeight={22}
            textAlign="center"
            color={isToday ? 'onSelected' : 'textPrimary'}
            maxFontSizeMultiplier={1}
            style={[CIRCLE_STYLE, isToday && { backgroundColor: colors.selected }]}
        >
            {Number(date.slice(8))}
        </Text>
    );
}
