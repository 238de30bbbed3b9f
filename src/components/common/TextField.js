import { useTheme } from '@shopify/restyle';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { isRightToLeft } from '../../i18n';
import { isolateLeftToRight } from '../../i18n/format';
import Box from './Box';
import FieldError from './FieldError';
import Text from './Text';

/**
 * A labelled input. `characterLimit` shows a counter and does not truncate, so pasted text is never lost.
 * `isInset` suits a field inside a card. `isLeftToRight` keeps an address or a password in reading order.
 */
export default function TextField({
    label,
    error,
    hint,
    characterLimit,
    isInset = false,
    isLeftToRight = false,
    trailing,
    onBlur,
    ...inputProps
}) {
    const { colors, colorScheme, spacing, textVariants } = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const isInputRightToLeft = isRightToLeft() && !isLeftToRight;
    // The schemas count code points, not UTF-16 units.
    const characterCount = [...(inputProps.value ?? '')].length;
    const captionPadding = isInset ? 'none' : 'xs';
    const inputStyle = {
        flex: 1,
        minWidth: 0,
        minHeight: inputProps.multiline ? 116 : 50,
        paddingHorizontal: spacing.l,
        paddingVertical: spacing.m,
        fontFamily: textVariants.defaults.fontFamily,
        fontSize: textVariants.defaults.fontSize,
        color: colors.textPrimary,
        textAlign: isInputRightToLeft ? 'right' : 'left',
        // An empty field has no text to take its direction from, and its placeholder is in the app's language.
        writingDirection: isInputRightToLeft && !inputProps.value ? 'rtl' : 'auto',
        textAlignVertical: inputProps.multiline ? 'top' : 'center',
        // The container's border is the focus indicator.
        outlineStyle: 'solid',
        outlineWidth: 0,
    };

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <Box gap="s">
            <Box
                flexDirection="row"
                alignItems="center"
                justifyContent="space-between"
                paddingHorizontal={captionPadding}
            >
                <Text variant="label" flexShrink={1}>
                    {label}
                </Text>
                {characterLimit !== undefined && (
                    <Text
                        variant="caption"
                        isTabular
                        color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
                    >
                        {isolateLeftToRight(`${characterCount}/${characterLimit}`)}
                    </Text>
                )}
            </Box>
            <Box
                flexDirection={isLeftToRight && isRightToLeft() ? 'row-reverse' : 'row'}
                alignItems="center"
                borderRadius="control"
                borderWidth={1}
                borderColor={error ? 'danger' : isFocused ? 'primary' : 'border'}
                backgroundColor={isInset ? 'background' : 'surface'}
            >
                <TextInput
                    aria-label={label}
                    maxFontSizeMultiplier={2}
                    keyboardAppearance={colorScheme}
                    placeholderTextColor={colors.textSecondary}
                    cursorColor={colors.primary}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    style={inputStyle}
                    {...inputProps}
                />
                {trailing}
            </Box>
            {Boolean(hint) && !error && (
                <Text variant="caption" paddingHorizontal={captionPadding}>
                    {hint}
                </Text>
            )}
            <FieldError message={error} paddingHorizontal={captionPadding} />
        </Box>
    );
}
