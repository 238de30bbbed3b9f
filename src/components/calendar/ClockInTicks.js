import GridText from '../common/GridText';

const MAX_TICK_COUNT = 2;

/** The ticks are Inter's glyph in both languages, which costs one view where icons would cost several. */
export default function ClockInTicks({ count, size }) {
    return (
        <GridText color="success" style={{ fontFamily: 'Inter_600SemiBold', fontSize: size, lineHeight: size }}>
            {'✓'.repeat(Math.min(count, MAX_TICK_COUNT))}
        </GridText>
    );
}
