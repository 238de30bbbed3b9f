import Box from './Box';
import Divider from './Divider';

/** One slice of a RowGroup, for virtualised lists, whose items cannot share a parent card. */
export default function GroupedListItem({ isFirst, isLast, children }) {
    return (
        <Box
            overflow="hidden"
            backgroundColor="surface"
            borderColor="border"
            borderStartWidth={1}
            borderEndWidth={1}
            borderTopWidth={isFirst ? 1 : 0}
            borderBottomWidth={isLast ? 1 : 0}
            borderTopStartRadius={isFirst ? 'card' : undefined}
            borderTopEndRadius={isFirst ? 'card' : undefined}
            borderBottomStartRadius={isLast ? 'card' : undefined}
            borderBottomEndRadius={isLast ? 'card' : undefined}
        >
            {!isFirst && <Divider marginHorizontal="l" />}
            {children}
        </Box>
    );
}
