import { isDeepEqual } from '../domain/collections';
import { buildSignedOutSnapshot, buildWidgetSnapshot } from '../widgets/widgetSnapshot';
import { createReconciler } from './reconciler';
import { selectUpcomingRecords } from './upcomingRecords';

/** Returns `null` while the user's records are not known, which leaves the widget as it is. */
function buildSnapshot({ status, userStore }, now) {
    if (status === 'signedOut') {
        return buildSignedOutSnapshot();
    }
    return userStore && buildWidgetSnapshot(selectUpcomingRecords(userStore.store.getState().shifts, now), now);
}

/** Hands the widget a new snapshot when it differs from the last one, because each update redraws every widget. */
export function createWidgetSync(session, widget) {
    let lastUpdate = null;

    const reconcile = createReconciler('the widget', async () => {
        const now = new Date();
        // An iOS timeline holds instants, so equal local times need a new one in another time zone.
        const update = { snapshot: buildSnapshot(session.store.getState(), now), utcOffset: now.getTimezoneOffset() };
        if (update.snapshot && !isDeepEqual(update, lastUpdate)) {
            await widget.update(update.snapshot);
            lastUpdate = update;
        }
    });

    return { reconcile };
}
