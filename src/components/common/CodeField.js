import { useTheme } from '@shopify/restyle';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { CODE_LENGTH, parseCodeInput } from '../../domain/codes';
import { isRightToLeft } from '../../i18n';
import Box from './Box';
import FieldError from './FieldError';
import Text from './Text';

const NUMERIC_PROPS = { inputMode: 'numeric', autoComplete: 'one-time-code', textContentType: 'oneTimeCode' };
const ALPHANUMERIC_PROPS = { keyboardType: 'ascii-capable', autoComplete: 'off', autoCapitalize: 'characters' };
// iOS sends no touches to a view whose opacity is below 0.01.
const INPUT_STYLE = { opacity: 0.02, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 };

/**
 * One box per character, under a transparent TextInput that provides the keyboard, paste and autofill.
 * `onChangeText` receives Western digits and capitals only, and only when they differ from `value`.
 */
export default function CodeField({ label, value, onChangeText, isNumeric = false, error, ...inputProps }) {
    const { colorScheme } = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

    function handleChangeText(text) {
        const code = parseCodeInput(text, { previousCode: value, isNumeric });
        if (code !== value) {
            onChangeText(code);
        }
    }

    return (
        <Box gap="s">
            <Text variant="label">{label}</Text>
            <Box>
                <Box aria-hidden flexDirection={isRightToLeft() ? 'row-reverse' : 'row'} gap="s">
                    {Array.from({ length: CODE_LENGTH }, (_, index) => (
                        <Box
                            key={index}
                            flex={1}
                            minHeight={54}
                            alignItems="center"
                            justifyContent="center"
                            borderRadius="field"
                            borderWidth={index === activeIndex ? 2 : 1}
                            borderColor={error ? 'danger' : index === activeIndex ? 'primary' : 'border'}
                            backgroundColor="background"
                        >
                            <Text variant="bodyStrong" fontSize={22} lineHeight={32} maxFontSizeMultiplier={1.4}>
                                {value[index]}
                            </Text>
                        </Box>
                    ))}
                </Box>
                <TextInput
                    aria-label={label}
                    value={value}
                    // The text is invisible, so a tap must not move the cursor into it.
                    selection={{ start: value.length, end: value.length }}
                    onChangeText={handleChangeText}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    autoCorrect={false}
                    keyboardAppearance={colorScheme}
                    selectionColor="transparent"
                    style={[StyleSheet.absoluteFill, INPUT_STYLE]}
                    {...(isNumeric ? NUMERIC_PROPS : ALPHANUMERIC_PROPS)}
                    {...inputProps}
                />
            </Box>
            <FieldError message={error} />
        </Box>
    );
}
