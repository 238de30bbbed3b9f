import { getInstallationId } from '../storage/deviceStorage';
import { createReconciler } from './reconciler';

/** Keeps this installation's `deviceTokens` document equal to its push token while a user is signed in. */
export function createDeviceTokenSync(session, { push, database, network, storage, createUuid }) {
    // A user store lasts for one sign-in, so it identifies the sign-in that each of these belongs to.
    let lastSave = null;
    let closingUserStore = null;

    function isSignedIn(userStore) {
        return userStore !== null && userStore === session.store.getState().userStore && userStore !== closingUserStore;
    }

    const reconcile = createReconciler('the device token', async () => {
        const { userStore } = session.store.getState();
        if (!isSignedIn(userStore) || !network.isOnline()) {
            return;
        }
        const token = await push.register();
        if (token === null || (lastSave?.userStore === userStore && lastSave.token === token)) {
            return;
        }
        const installationId = await getInstallationId(storage, createUuid);
        // `register` waits for the network, and a sign-out may have begun meanwhile.
        if (isSignedIn(userStore)) {
            await database.saveDeviceToken({
                userId: userStore.userId,
                installationId,
                token,
                platform: push.platform,
            });
            lastSave = { userStore, token };
        }
    });

    async function deleteToken() {
        const { user, userStore } = session.store.getState();
        closingUserStore = userStore;
        const installationId = await getInstallationId(storage, createUuid);
        await database.deleteDeviceToken({ userId: user.id, installationId });
    }

    return { reconcile, deleteToken };
}
