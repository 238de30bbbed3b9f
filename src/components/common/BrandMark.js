import { useTheme } from '@shopify/restyle';
import Svg, { Path } from 'react-native-svg';

import Box from './Box';

/** The app icon. Its paths are those of assets/mark.svg. */
export default function BrandMark({ size = 80 }) {
    const { colors } = useTheme();
    return (
        <Box
            aria-hidden
            width={size}
            height={size}
            alignItems="center"
            justifyContent="center"
            backgroundColor="inverseSurface"
            style={{ borderRadius: size * 0.26 }}
        >
            <Svg width={size * 0.6} height={size * 0.6} viewBox="0 0 100 100">
                <Path d="M47 2A47 48 0 0 0 47 98Z" fill={colors.inverseAccent} />
                <Path d="M53 2A47 48 0 0 1 53 98A62 62 0 0 0 53 2Z" fill={colors.onInverse} />
            </Svg>
        </Box>
    );
}
