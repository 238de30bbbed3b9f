import { createText } from '@shopify/restyle';

import { isRightToLeft } from '../../i18n';

const ThemedText = createText();

const MAX_FONT_SCALE = 2;
const HEADING_MAX_FONT_SCALES = { hero: 1.4, display: 1.4, title: 1.6 };
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };
// An explicit direction aligns a Latin name in the Arabic interface, and the reverse, with the text around it.
const LEFT_TO_RIGHT_STYLE = { writingDirection: 'ltr' };
const RIGHT_TO_LEFT_STYLE = { writingDirection: 'rtl' };

/** Text scales to 200%. Headings stop earlier, where they already exceed scaled body text. */
export default function Text({ isTabular = false, maxFontSizeMultiplier, style, ...props }) {
    return (
        <ThemedText
            maxFontSizeMultiplier={maxFontSizeMultiplier ?? HEADING_MAX_FONT_SCALES[props.variant] ?? MAX_FONT_SCALE}
            style={[isRightToLeft() ? RIGHT_TO_LEFT_STYLE : LEFT_TO_RIGHT_STYLE, isTabular && TABULAR_STYLE, style]}
            {...props}
        />
    );
}
