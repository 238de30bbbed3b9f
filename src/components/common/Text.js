import { createText } from '@shopify/restyle';

import { isRightToLeft } from '../../i18n';

const ThemedText = createText();

const LARGE_VARIANTS = ['hero', 'display'];
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };
// An explicit direction aligns a Latin name in the Arabic interface, and the reverse, with the text around it.
const LEFT_TO_RIGHT_STYLE = { writingDirection: 'ltr' };
const RIGHT_TO_LEFT_STYLE = { writingDirection: 'rtl' };

/** Text scales to 200%. The two largest variants stop at 140%, where they already exceed scaled body text. */
export default function Text({ isTabular = false, style, ...props }) {
    return (
        <ThemedText
            maxFontSizeMultiplier={LARGE_VARIANTS.includes(props.variant) ? 1.4 : 2}
            style={[isRightToLeft() ? RIGHT_TO_LEFT_STYLE : LEFT_TO_RIGHT_STYLE, isTabular && TABULAR_STYLE, style]}
            {...props}
        />
    );
}
