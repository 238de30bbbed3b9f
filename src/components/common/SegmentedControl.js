import { useServices } from '../../hooks/useServices';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import Box from './Box';
import Text from './Text';
import Touchable from './Touchable';

/** `options` is `[{ value, label }]`. Each option's target includes the inset around its thumb. */
export default function SegmentedControl({ label, options, value, onChange, ...props }) {
    const { haptics } = useServices();

    function handleOptionPress(option) {
        haptics.playSelection();
        onChange(option.value);
    }

    return (
        <Box
            role="radiogroup"
            aria-label={label}
            flexDirection="row"
            paddingHorizontal="xs"
            borderRadius="full"
            backgroundColor="surfaceInset"
            {...props}
        >
            {options.map((option) => (
                <Touchable
                    key={String(option.value)}
                    role="radio"
                    label={option.label}
                    aria-checked={option.value === value}
                    onPress={() => handleOptionPress(option)}
                    flexGrow={1}
                    flexShrink={1}
                    minWidth={MIN_TARGET_SIZE}
                    minHeight={MIN_TARGET_SIZE}
                    paddingVertical="xs"
                >
                    <Box
                        flexGrow={1}
                        justifyContent="center"
                        paddingHorizontal="m"
                        borderRadius="full"
                        backgroundColor={option.value === value ? 'selected' : 'transparent'}
                    >
                        <Text
                            variant="control"
                            textAlign="center"
                            maxFontSizeMultiplier={1.4}
                            color={option.value === value ? 'onSelected' : 'textSecondary'}
                        >
                            {option.label}
                        </Text>
                    </Box>
                </Touchable>
            ))}
        </Box>
    );
}
