import { buildShift } from '../../../dev/testing/factories';
import { buildCalendarFile } from '../../export/calendarFile';
import { installWebCrypto } from '../webCrypto';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn(), randomUUID: () => 'random-uuid' }));

const cryptoDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');

function buildFile() {
    return buildCalendarFile({ shifts: [buildShift({ id: 'shift-1' })], vacationDays: [], now: new Date() });
}

afterEach(() => Object.defineProperty(globalThis, 'crypto', cryptoDescriptor));

test('lets the calendar export run on an engine without a crypto global', () => {
    Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true, configurable: true });
    expect(buildFile).toThrow('randomUUID');

    installWebCrypto();

    expect(buildFile()).toContain('UID:shift-1@wardiya');
});

test("keeps an engine's own crypto global", () => {
    const engineCrypto = globalThis.crypto;

    installWebCrypto();

    expect(globalThis.crypto).toBe(engineCrypto);
});
