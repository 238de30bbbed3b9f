import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has a connection. Whether the server answers over it is for sync to detect. */
export function createNetwork() {
    const listeners = new Set();
    let isOnline = true;

    // By default NetInfo polls a third party's URL to test reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => {
        // isConnected is null while the state is unknown.
        const isNowOnline = isConnected !== false;
        if (isNowOnline !== isOnline) {
            isOnline = isNowOnline;
            listeners.forEach((listener) => listener(isOnline));
        }
    });

    return {
        isOnline: () => isOnline,
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
    };
}
