import { useTheme } from '@shopify/restyle';
// eslint-disable-next-line no-restricted-imports -- This component applies the theme itself.
import { Text } from 'react-native';

/**
 * Semibold text of a fixed size for calendar grids. A month draws about eighty, so this skips Restyle's style
 * resolution. `color` is a theme token.
 */
export default function GridText({ color, style, children }) {
    const { colors, textVariants } = useTheme();
    return (
        <Text
            maxFontSizeMultiplier={1}
            style={[{ fontFamily: textVariants.chip.fontFamily, color: colors[color], textAlign: 'center' }, style]}
        >
            {children}
        </Text>
    );
}
