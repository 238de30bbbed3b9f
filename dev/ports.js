// Node scripts and the dev bundle both load this file, so it is CommonJS and imports nothing.

/** The ports are consecutive, so instances whose offsets differ by 20 or more can run side by side. */
const BASE_PORTS = {
    // Metro serves the browser preview and the development build's bundle on this one port.
    web: 8081,
    auth: 8082,
    firestore: 8083,
    functions: 8084,
    smtp: 8085,
    mailbox: 8086,
    // The Firebase CLI uses these internally.
    hub: 8087,
    logging: 8088,
    firestoreWebsocket: 8089,
    eventarc: 8090,
    tasks: 8091,
};

/** `offset` is a number or the text of an environment variable. */
function getPorts(offset = 0) {
    const portOffset = Number(offset);
    if (!Number.isInteger(portOffset) || portOffset < 0) {
        throw new RangeError(`The port offset must be a non-negative integer; received ${offset}`);
    }
    return Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]));
}

module.exports = { getPorts };
