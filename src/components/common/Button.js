import { MIN_TARGET_SIZE } from '../../theme/theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
    primary: { background: 'primary', foreground: 'onPrimary' },
    secondary: { background: 'primaryContainer', foreground: 'primary' },
    neutral: { background: 'surfaceInset', foreground: 'textPrimary' },
    danger: { background: 'danger', foreground: 'surface' },
    inverse: { background: 'onInverse', foreground: 'inverseSurface' },
    text: { background: 'transparent', foreground: 'primary' },
    dangerText: { background: 'transparent', foreground: 'danger' },
};

export default function Button({
    label,
    accessibilityLabel = label,
    icon,
    isIconDirectional,
    variant = 'primary',
    isCompact = false,
    isLoading = false,
    maxFontSizeMultiplier,
    onPress,
    ...props
}) {
    const { background, foreground } = VARIANTS[variant];
    return (
        <Touchable
            label={accessibilityLabel}
            aria-busy={isLoading}
            onPress={isLoading ? undefined : onPress}
            minHeight={isCompact ? MIN_TARGET_SIZE : 52}
            minWidth={MIN_TARGET_SIZE}
            flexDirection="row"
            alignItems="center"
            justifyContent="center"
            gap="s"
            paddingHorizontal={isCompact ? 'm' : 'l'}
            paddingVertical="s"
            borderRadius="control"
            backgroundColor={background}
            {...props}
        >
            {isLoading && <Spinner color={foreground} />}
            {icon && !isLoading && (
                <Icon icon={icon} size={isCompact ? 17 : 20} color={foreground} isDirectional={isIconDirectional} />
            )}
            <Text
                variant={isCompact ? 'control' : 'bodyStrong'}
                color={foreground}
                textAlign="center"
                flexShrink={1}
                maxFontSizeMultiplier={maxFontSizeMultiplier}
            >
                {label}
            </Text>
        </Touchable>
    );
}
