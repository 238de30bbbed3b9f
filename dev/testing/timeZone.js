import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of process.env, and only the real one changes the time zone.
const realEnvironment = runInThisContext('process.env');
const INITIAL_TIME_ZONE = realEnvironment.TZ;

export function setTimeZone(timeZone, expectedOffsetHours) {
    realEnvironment.TZ = timeZone;
    expect(new Date().getTimezoneOffset()).toBe(-expectedOffsetHours * 60);
}

export function restoreTimeZone() {
    realEnvironment.TZ = INITIAL_TIME_ZONE;
}
