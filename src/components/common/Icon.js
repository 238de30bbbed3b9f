import { useTheme } from '@shopify/restyle';
import { View } from 'react-native';

import { isRightToLeft } from '../../i18n';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Lucide icon. `isDirectional` mirrors it in right-to-left layouts. */
export default function Icon({ icon: LucideIcon, size = 20, color = 'textPrimary', strokeWidth = 1.8, isDirectional }) {
    const { colors } = useTheme();
    return (
        <View aria-hidden style={isDirectional && isRightToLeft() ? MIRRORED_STYLE : undefined}>
            <LucideIcon size={size} color={colors[color]} strokeWidth={strokeWidth} />
        </View>
    );
}
