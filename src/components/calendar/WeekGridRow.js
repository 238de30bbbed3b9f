import Box from '../common/Box';
import Text from '../common/Text';

/** A name column and seven day columns. `renderCell(date)` fills each, and today's is tinted. */
export default function WeekGridRow({ name, isOwnRow = false, dates, today, renderCell, ...props }) {
    return (
        <Box flexDirection="row" paddingStart="s" paddingEnd="xs" {...props}>
            <Box width={52} justifyContent="center">
                <Text
                    variant={isOwnRow ? 'control' : 'caption'}
                    fontSize={12}
                    lineHeight={17}
                    color="textPrimary"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.1}
                >
                    {name}
                </Text>
            </Box>
            {dates.map((date) => (
                <Box
                    key={date}
                    flex={1}
                    justifyContent="center"
                    backgroundColor={date === today ? 'background' : undefined}
                >
                    {renderCell(date)}
                </Box>
            ))}
        </Box>
    );
}
