// The iOS adapter; Android's is widget.android.js. It has no suffix so that the dev entry resolves in a browser too.
import { createWidget as createNativeWidget } from 'expo-widgets';

import { DARK_WIDGET_COLORS, LIGHT_WIDGET_COLORS } from '../widgets/widgetColors';
import { buildWidgetTimeline } from '../widgets/widgetContent';
import IosWidget from '../widgets/IosWidget';

/** Must equal the widget's name in app.json. */
const WIDGET_NAME = 'ShiftWidget';
const PALETTES = { light: LIGHT_WIDGET_COLORS, dark: DARK_WIDGET_COLORS };

/** Writes a timeline to the app group, from which WidgetKit advances the widget while the app is closed. */
export function createWidget() {
    const nativeWidget = createNativeWidget(WIDGET_NAME, IosWidget);
    return {
        async update(snapshot) {
            const timeline = buildWidgetTimeline(snapshot, new Date());
            nativeWidget.updateTimeline(
                timeline.map(({ date, content }) => ({ date, props: { content, palettes: PALETTES } })),
            );
        },
    };
}
