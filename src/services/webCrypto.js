import { getRandomValues, randomUUID } from 'expo-crypto';

/** Hermes has no `crypto` global, and ical-generator calls `crypto.randomUUID` for each event, even one with an id. */
export function installWebCrypto() {
    globalThis.crypto ??= { getRandomValues, randomUUID };
}
