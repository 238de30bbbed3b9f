import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import AndroidWidget from '../../src/widgets/AndroidWidget';
import { DARK_WIDGET_COLORS, LIGHT_WIDGET_COLORS } from '../../src/widgets/widgetColors';
import { getWidgetContent } from '../../src/widgets/widgetContent';
import WidgetElement from './WidgetElement';

const REFRESH_INTERVAL_MS = 30_000;
const WIDGET_SIZES = [
    { name: 'Medium widget', width: 344, height: 168 },
    { name: 'Small widget', width: 168, height: 168 },
    { name: 'Compact widget', width: 150, height: 120 },
];

export default function WidgetPreview({ widget }) {
    const { snapshot } = useStore(widget.store);
    const colors = useColorScheme() === 'dark' ? DARK_WIDGET_COLORS : LIGHT_WIDGET_COLORS;
    const [now, setNow] = useState(() => new Date());

    useEffect(() => {
        const interval = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
        return () => clearInterval(interval);
    }, []);

    if (!snapshot) {
        return null;
    }
    const content = getWidgetContent(snapshot, now);
    return (
        <div style={{ display: 'flex', flexWrap: 'wrap', gap: 12 }}>
            {WIDGET_SIZES.map(({ name, ...size }) => (
                <section key={name} aria-label={name} style={size}>
                    <WidgetElement element={<AndroidWidget content={content} colors={colors} {...size} />} />
                </section>
            ))}
        </div>
    );
}
