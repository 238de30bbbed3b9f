import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import NotificationPreview from './NotificationPreview';
import WidgetPreview from './WidgetPreview';

const PANEL_WIDTH = 376;
const SIDE_BY_SIDE_MIN_WIDTH = 820;
const WALLPAPER_COLOR = '#4A6472';
const DELIVERED_COLOR = '#D9480F';

const PANEL_STYLE = {
    boxSizing: 'border-box',
    display: 'grid',
    alignContent: 'start',
    gap: 16,
    width: PANEL_WIDTH,
    padding: 16,
    overflow: 'auto',
    background: WALLPAPER_COLOR,
    color: 'white',
    font: '14px/20px system-ui, sans-serif',
};
const OVERLAY_STYLE = { position: 'fixed', inset: 0, width: 'auto' };
// Narrower than the app's 16-point gutter, so it covers no control.
const EDGE_TAB_STYLE = {
    position: 'fixed',
    top: '45%',
    right: 0,
    width: 10,
    height: 56,
    padding: 0,
    border: 'none',
    borderRadius: '6px 0 0 6px',
    cursor: 'pointer',
};
const HEADING_STYLE = { margin: 0, fontSize: 12, textTransform: 'uppercase' };

/**
 * Shows what a browser lacks: the widgets and the notifications. It sits beside the app in a wide window, and in a
 * narrow one behind a tab on the right edge, which turns orange when a reminder has fired.
 */
export default function HomeScreenPanel({ services, hasEdgeTab }) {
    const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
    const hasDelivered = useStore(services.notifications.store, ({ delivered }) => delivered.length > 0);
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            {(isSideBySide || isOpen) && (
                <aside dir="ltr" style={{ ...PANEL_STYLE, ...(isSideBySide ? {} : OVERLAY_STYLE) }}>
                    <h2 style={HEADING_STYLE}>Widgets (dev preview)</h2>
                    <WidgetPreview widget={services.widget} />
                    <h2 style={HEADING_STYLE}>Notifications (dev preview)</h2>
                    <NotificationPreview notifications={services.notifications} onTap={() => setIsOpen(false)} />
                </aside>
            )}
            {hasEdgeTab && !isSideBySide && (
                <button
                    aria-label="Home screen preview"
                    aria-expanded={isOpen}
                    onClick={() => setIsOpen(!isOpen)}
                    style={{ ...EDGE_TAB_STYLE, background: hasDelivered ? DELIVERED_COLOR : '#8FA3AE' }}
                />
            )}
        </>
    );
}
