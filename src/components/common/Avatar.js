import { MIN_TARGET_SIZE } from '../../theme/theme';
import Box from './Box';
import Text from './Text';

export default function Avatar({ name, size = MIN_TARGET_SIZE, isSubtle = false }) {
    // Destructuring iterates by code point, so a leading emoji stays whole.
    const [initial = ''] = name;
    return (
        <Box
            aria-hidden
            width={size}
            height={size}
            alignItems="center"
            justifyContent="center"
            borderRadius="full"
            backgroundColor={isSubtle ? 'surfaceInset' : 'selected'}
        >
            <Text variant="control" color={isSubtle ? 'textPrimary' : 'onSelected'} maxFontSizeMultiplier={1.2}>
                {initial.toUpperCase()}
            </Text>
        </Box>
    );
}
