import { AppError } from '../../../src/domain/errors';
import { createObservable } from '../observable';

export function createUser(server, fields) {
    const user = { ...fields, id: `created-user-${server.createSerialNumber()}` };
    server.users.set(user.id, user);
    return user;
}

export function createMemoryAuth({ server, network, userId }) {
    const currentUserId = createObservable(userId);
    // A client keeps its user's address after the account is deleted, as an ID token does.
    let email = server.users.get(userId)?.email;

    function signIn(user) {
        email = user.email;
        currentUserId.set(user.id);
    }

    server.revocation.subscribe((revocation) => {
        if (revocation.userId === currentUserId.get()) {
            currentUserId.set(null);
        }
    });

    const auth = {
        async signInWithPassword(address, password) {
            await server.receiveRequest(network);
            const user = server.findUser(address);
            if (user?.password !== password) {
                throw new AppError('wrongPassword');
            }
            signIn(user);
        },
        async createAccount(address, password) {
            await server.receiveRequest(network);
            if (server.findUser(address)) {
                throw new AppError('emailInUse');
            }
            signIn(createUser(server, { email: address.trim().toLowerCase(), password, isVerified: false }));
        },
        async sendPasswordReset(address) {
            await server.receiveRequest(network);
            server.calls.push({ name: 'sendPasswordReset', data: { email: address } });
        },
        /** The stand-in's custom token is the user's id. */
        async signInWithToken(token) {
            await server.receiveRequest(network);
            if (!server.users.has(token)) {
                throw new AppError('unexpected');
            }
            signIn(server.users.get(token));
        },
        async setPassword(password) {
            await server.receiveRequest(network);
            const user = server.users.get(currentUserId.get());
            if (!user) {
                throw new AppError('unauthenticated');
            }
            user.password = password;
        },
        async signOut() {
            currentUserId.set(null);
        },
        subscribe(listener) {
            let isSubscribed = true;
            const notify = () => isSubscribed && listener(currentUserId.get() && { id: currentUserId.get(), email });
            const unsubscribe = currentUserId.subscribe(notify);
            // Like Firebase Auth, a restored session asks the server before its first callback.
            const restoration = currentUserId.get() ? server.receiveRequest(network) : Promise.resolve();
            restoration.then(notify, notify);
            return () => {
                isSubscribed = false;
                unsubscribe();
            };
        },
    };
    return { auth, currentUserId };
}
