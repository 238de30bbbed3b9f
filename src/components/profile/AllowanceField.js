import { useTheme } from '@shopify/restyle';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, useWindowDimensions } from 'react-native';

import { parseWholeNumber } from '../../domain/digits';
import { MAX_ALLOWANCE } from '../../domain/recordSchemas';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import Box from '../common/Box';
import FieldError from '../common/FieldError';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

const INPUT_WIDTH = 52;
const MAX_FONT_SCALE = 2;

/** The vacation allowance of one internship `year`, set by steppers or by typing. */
export default function AllowanceField({ control, year }) {
    const { colors, colorScheme, borderRadii, textVariants } = useTheme();
    const { haptics } = useServices();
    const { fontScale } = useWindowDimensions();
    const [isFocused, setIsFocused] = useState(false);
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name: `vacationAllowance.year${year}` });
    const label = t('onboarding.allowanceOfYear', { year });
    const dayCount = parseWholeNumber(value) || 0;
    const inputStyle = {
        width: INPUT_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
        minHeight: MIN_TARGET_SIZE,
        padding: 0,
        borderWidth: 1,
        borderRadius: borderRadii.field,
        borderColor: colors[error ? 'danger' : isFocused ? 'primary' : 'border'],
        backgroundColor: colors.background,
        color: colors.textPrimary,
        fontFamily: textVariants.bodyStrong.fontFamily,
        fontSize: textVariants.defaults.fontSize,
        textAlign: 'center',
        // The border is the focus indicator.
        outlineStyle: 'solid',
        outlineWidth: 0,
    };

    function addDays(step) {
        haptics.playSelection();
        onChange(String(Math.min(dayCount + step, MAX_ALLOWANCE)));
    }

    const stepper = (
        <Box flexDirection="row" alignItems="center" gap="s">
            <IconButton
                icon={Minus}
                label={t('common.decrease', { label })}
                disabled={dayCount === 0}
                onPress={() => addDays(-1)}
            />
            <TextInput
                ref={ref}
                aria-label={label}
                value={value}
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                inputMode="numeric"
                returnKeyType="done"
                selectTextOnFocus
                keyboardAppearance={colorScheme}
                cursorColor={colors.primary}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={inputStyle}
            />
            <IconButton
                icon={Plus}
                label={t('common.increase', { label })}
                disabled={dayCount >= MAX_ALLOWANCE}
                onPress={() => addDays(1)}
            />
        </Box>
    );

    return (
        <Box>
            <Row title={t('common.internshipYear', { year })} trailing={stepper} />
            <FieldError message={error && t(error.message)} paddingHorizontal="l" paddingBottom="s" />
        </Box>
    );
}
