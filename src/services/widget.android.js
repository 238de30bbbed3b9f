import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { DEVICE_KEYS } from '../storage/keys';
import AndroidWidget from '../widgets/AndroidWidget';
import { DARK_WIDGET_COLORS, LIGHT_WIDGET_COLORS } from '../widgets/widgetColors';
import { getWidgetContent } from '../widgets/widgetContent';
import { buildSignedOutSnapshot } from '../widgets/widgetSnapshot';

/** Must equal the widgets' names in app.json. */
const WIDGET_NAMES = ['ShiftWidgetSmall', 'ShiftWidgetMedium'];

function renderSnapshot(snapshot, { width, height }) {
    const props = { content: getWidgetContent(snapshot, new Date()), width, height };
    return {
        light: <AndroidWidget {...props} colors={LIGHT_WIDGET_COLORS} />,
        dark: <AndroidWidget {...props} colors={DARK_WIDGET_COLORS} />,
    };
}

/** Runs headless when a widget is added or resized, and every 30 minutes, so it recomputes from the stored shifts. */
async function handleWidgetTask({ widgetInfo, renderWidget }) {
    const storedSnapshot = await AsyncStorage.getItem(DEVICE_KEYS.widgetSnapshot);
    const snapshot = storedSnapshot ? JSON.parse(storedSnapshot) : buildSignedOutSnapshot();
    renderWidget(renderSnapshot(snapshot, widgetInfo));
}

/** Call this while the entry module loads: a headless launch mounts no component. */
export function createWidget() {
    registerWidgetTaskHandler(handleWidgetTask);
    return {
        async update(snapshot) {
            await AsyncStorage.setItem(DEVICE_KEYS.widgetSnapshot, JSON.stringify(snapshot));
            for (const widgetName of WIDGET_NAMES) {
                await requestWidgetUpdate({
                    widgetName,
                    renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
                });
            }
        },
    };
}
