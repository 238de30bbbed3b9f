import { startBackgroundSync } from '../../src/background/backgroundSync';
import { toLocalDate } from '../../src/domain/dates';
import { createFakeNotifications } from '../standIns/notifications';
import { createFakePushService } from '../standIns/push';
import { createFakeSharing } from '../standIns/sharing';
import { createFakeWidget } from '../standIns/widget';
import { advanceClock, startDevice } from './testDevice';

/** Starts a device whose background sync writes to stand-ins. `options` may replace them, and `startDevice`'s. */
export async function startBackgroundDevice(backend, options = {}) {
    const {
        notifications = createFakeNotifications(),
        push = createFakePushService(),
        widget = createFakeWidget(),
        ...deviceOptions
    } = options;
    const device = {
        ...(await startDevice(backend, deviceOptions)),
        notifications,
        push,
        widget,
        sharing: createFakeSharing(),
    };
    const stopBackgroundSync = startBackgroundSync({ session: device.session, services: device });
    await advanceClock();
    return {
        ...device,
        stopBackgroundSync,
        async saveRecord(collection, record) {
            await device.saveRecord(collection, record);
            await advanceClock();
        },
        async resume() {
            device.appState.resume();
            await advanceClock();
        },
        async signOut() {
            await device.session.signOut();
            await advanceClock();
        },
    };
}

export function advanceClockTo(date, time) {
    return advanceClock(toLocalDate(date, time) - Date.now());
}
