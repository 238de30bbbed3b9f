import Box from './Box';
import Text from './Text';

export default function SectionLabel({ title, trailingTitle, ...props }) {
    return (
        <Box
            flexDirection="row"
            flexWrap="wrap"
            justifyContent="space-between"
            columnGap="m"
            marginTop="s"
            paddingHorizontal="xs"
            {...props}
        >
            <Text variant="label" role="heading" flexShrink={1}>
                {title}
            </Text>
            {Boolean(trailingTitle) && <Text variant="label">{trailingTitle}</Text>}
        </Box>
    );
}
