import Text from '../common/Text';

const MAX_TICK_COUNT = 2;

/** The ticks are Inter's glyph in both languages, which costs one view where icons would cost several. */
export default function ClockInTicks({ count, size = 11 }) {
    return (
        <Text
            fontFamily="Inter_600SemiBold"
            fontSize={size}
            lineHeight={size}
            color="success"
            maxFontSizeMultiplier={1}
        >
            {'✓'.repeat(Math.min(count, MAX_TICK_COUNT))}
        </Text>
    );
}
