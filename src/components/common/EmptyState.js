import Box from './Box';
import Icon from './Icon';
import Text from './Text';

/** `children` holds the action that fills the empty list. */
export default function EmptyState({ icon, title, message, children, ...props }) {
    return (
        <Box alignItems="center" gap="s" paddingHorizontal="l" paddingVertical="xl" {...props}>
            <Box padding="l" marginBottom="xs" borderRadius="full" backgroundColor="surfaceInset">
                <Icon icon={icon} size={28} color="textSecondary" />
            </Box>
            <Text variant="title" role="heading" textAlign="center">
                {title}
            </Text>
            {Boolean(message) && (
                <Text color="textSecondary" textAlign="center">
                    {message}
                </Text>
            )}
            {children && (
                <Box marginTop="s" gap="s">
                    {children}
                </Box>
            )}
        </Box>
    );
}
