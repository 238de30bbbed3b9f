import { lightFormat } from 'date-fns/lightFormat';
import { useStore } from 'zustand';

import { LIGHT_COLORS } from '../../src/theme/palette';

const PERMISSIONS = ['granted', 'denied', 'undetermined'];
const PENDING_ROW_COUNT = 3;
const CARD_STYLE = {
    padding: '12px 16px',
    border: 'none',
    borderRadius: 20,
    background: LIGHT_COLORS.surface,
    color: LIGHT_COLORS.textPrimary,
    font: 'inherit',
    textAlign: 'start',
    cursor: 'pointer',
};

export default function NotificationPreview({ notifications, onTap }) {
    const { permission, scheduled, delivered } = useStore(notifications.store);

    function handleTap(notification) {
        notifications.tap(notification);
        onTap();
    }

    return (
        <>
            <section aria-label="Delivered notifications" style={{ display: 'grid', gap: 8 }}>
                {delivered.length === 0 && 'No reminder has fired.'}
                {delivered.map((notification) => (
                    <button
                        key={`${notification.id} ${notification.triggerAt}`}
                        dir="auto"
                        onClick={() => handleTap(notification)}
                        style={CARD_STYLE}
                    >
                        <strong>{notification.title}</strong>
                        <div>{notification.body}</div>
                    </button>
                ))}
            </section>
            <section aria-label="Pending notifications">
                <strong>{scheduled.length} pending</strong>
                {scheduled.slice(0, PENDING_ROW_COUNT).map(({ id, title, triggerAt }) => (
                    <div key={id}>
                        {lightFormat(triggerAt, 'yyyy-MM-dd HH:mm')} · <bdi>{title}</bdi>
                    </div>
                ))}
            </section>
            <label>
                Permission{' '}
                <select value={permission} onChange={(event) => notifications.setPermission(event.target.value)}>
                    {PERMISSIONS.map((value) => (
                        <option key={value}>{value}</option>
                    ))}
                </select>
            </label>
        </>
    );
}
