import { SHIFT_TYPES } from '../domain/shifts';
import { DARK_COLORS, LIGHT_COLORS, TONES } from '../theme/palette';

/** iOS stores these colours with every timeline entry, so only the ones that the widget draws are kept. */
function selectWidgetColors(colors) {
    const { surface, border, textPrimary, textSecondary, inverseSurface, inverseAccent, onInverse } = colors;
    const chips = Object.fromEntries(
        SHIFT_TYPES.map((type) => [
            type,
            { background: colors[TONES[type].background], foreground: colors[TONES[type].foreground] },
        ]),
    );
    return { surface, border, textPrimary, textSecondary, inverseSurface, inverseAccent, onInverse, chips };
}

export const LIGHT_WIDGET_COLORS = selectWidgetColors(LIGHT_COLORS);
export const DARK_WIDGET_COLORS = selectWidgetColors(DARK_COLORS);
