import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinList } from '../../i18n/format';
import Box from './Box';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LAYOUT_PROPS = {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 'm',
    paddingHorizontal: 'l',
    paddingVertical: 's',
};

/**
 * A list row: `icon` or `leading`, then `title` over `subtitle` and `children`, then `value`, `badge` and `trailing`.
 * With large text, `value` and `badge` move into the text column. With `onPress` it is one button,
 * whose label joins its texts.
 */
export default function Row({
    icon,
    leading,
    title,
    subtitle,
    subtitleLineCount,
    value,
    badge,
    trailing,
    children,
    color = 'textPrimary',
    onPress,
    hasChevron = Boolean(onPress),
    label = joinList([title, subtitle, value]),
    ...props
}) {
    const isLargeText = useIsLargeText();
    const isValueInline = !subtitle || isLargeText;
    const content = (
        <>
            {icon ? <Icon icon={icon} color={color} /> : leading}
            <Box flex={1}>
                {Boolean(title) && (
                    <Box
                        flexDirection="row"
                        flexWrap="wrap"
                        alignItems="center"
                        justifyContent="space-between"
                        columnGap="m"
                    >
                        <Text variant={subtitle ? 'bodyStrong' : 'body'} color={color} flexShrink={1}>
                            {title}
                        </Text>
                        {Boolean(value) && isValueInline && (
                            <Text color="textSecondary" flexShrink={1}>
                                {value}
                            </Text>
                        )}
                    </Box>
                )}
                {Boolean(subtitle) && (
                    <Text variant="caption" numberOfLines={subtitleLineCount}>
                        {subtitle}
                    </Text>
                )}
                {badge && isLargeText && (
                    <Box alignItems="flex-start" paddingTop="xs">
                        {badge}
                    </Box>
                )}
                {children}
            </Box>
            {Boolean(value) && !isValueInline && <Text color="textSecondary">{value}</Text>}
            {!isLargeText && badge}
            {trailing}
            {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional />}
        </>
    );

    return onPress ? (
        <Touchable label={label} onPress={onPress} {...LAYOUT_PROPS} {...props}>
            {content}
        </Touchable>
    ) : (
        <Box {...LAYOUT_PROPS} {...props}>
            {content}
        </Box>
    );
}
