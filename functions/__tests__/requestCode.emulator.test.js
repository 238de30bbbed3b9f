import { readFileSync } from 'node:fs';

import { createUniqueEmail, createUser, getAdminFirestore } from '../../dev/emulators/admin';
import { createClient } from '../../dev/emulators/clients';
import { getEmulatorLogPath } from '../../dev/emulators/emulatorConfig';
import {
    closeConnections,
    expectRefusal,
    expireDocument,
    getSignInReferences,
} from '../../dev/emulators/functionsFixtures';
import { readLatestCode, readMessages } from '../../dev/emulators/mailbox';
import { REJECTED_DOMAIN } from '../../dev/emulators/smtpSink';
import { waitUntil } from '../../dev/testing/waitUntil';

let email;

const requestCode = (fields) => createClient().call('requestCode', { email, language: 'en', ...fields });
const readEmulatorLog = () => readFileSync(getEmulatorLogPath(process.env.WARDIYA_PORT_OFFSET), 'utf8');

beforeEach(() => {
    email = createUniqueEmail();
});

afterAll(closeConnections);

test('sends a six-digit code in English', async () => {
    await requestCode();

    const [message] = await readMessages(email);
    expect(message).toMatchObject({ to: [email], subject: 'Your Wardiya sign-in code' });
    expect(message.text).toMatch(/^\d{6}$/m);
});

test('sends the Arabic message right to left', async () => {
    await requestCode({ language: 'ar' });

    const [message] = await readMessages(email);
    expect(message.subject).toBe('كود تسجيل الدخول إلى وردية');
    expect(message.html).toMatch(new RegExp(`dir="rtl".*>${message.code}<`, 's'));
});

test('ignores the case and outer spaces of the address', async () => {
    await requestCode({ email: ` ${email.toUpperCase()} ` });

    expect(await readMessages(email)).toHaveLength(1);
});

test('gives the same response for a known and an unknown address', async () => {
    const user = await createUser();

    expect([await requestCode({ email: user.email }), await requestCode()]).toEqual([{}, {}]);
});

test('stores neither the code nor the address', async () => {
    await requestCode();

    const storedCode = (await getSignInReferences(email).code.get()).data();
    expect(storedCode).toEqual({
        codeHmac: expect.stringMatching(/^[0-9a-f]{64}$/),
        failureCount: 0,
        expiresAt: expect.anything(),
    });
});

test('gives the code a lifetime of ten minutes', async () => {
    await requestCode();

    const snapshot = await getSignInReferences(email).code.get();
    const lifetimeMinutes = (snapshot.get('expiresAt').toMillis() - snapshot.updateTime.toMillis()) / 60_000;
    expect(Math.round(lifetimeMinutes)).toBe(10);
});

test('refuses a second request within a minute', async () => {
    await requestCode();

    await expectRefusal(requestCode(), 'tooManyRequests');
    expect(await readMessages(email)).toHaveLength(1);
});

test('allows ten requests a day, a minute apart, and refuses the eleventh', async () => {
    for (let requestIndex = 0; requestIndex < 10; requestIndex++) {
        await requestCode();
        await expireDocument(getSignInReferences(email).minuteLimit);
    }

    await expectRefusal(requestCode(), 'tooManyRequests');
});

test('counts requests for different addresses against one IP limit', async () => {
    async function readIpCounts() {
        const { docs } = await getAdminFirestore().collection('rateLimits').get();
        return docs.filter(({ id }) => id.startsWith('codesPerIp_')).map((document) => document.get('count'));
    }
    await requestCode();
    const [countBefore] = await readIpCounts();

    await requestCode({ email: createUniqueEmail() });

    const counts = await readIpCounts();
    expect(counts).toHaveLength(1);
    expect(counts[0]).toBeGreaterThan(countBefore);
});

test('reports a failed delivery and allows a retry at once', async () => {
    email = createUniqueEmail(REJECTED_DOMAIN);

    await expectRefusal(requestCode(), 'mailFailed');
    await expectRefusal(requestCode(), 'mailFailed');
});

test.each([
    '',
    'salma',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    '"Salma" <a@example.com>',
    '<b>a</b>@example.com',
])('refuses the address %j', (invalidEmail) => expectRefusal(requestCode({ email: invalidEmail }), 'invalidEmail'));

test.each([{ email: 5 }, { email: `${'a'.repeat(250)}@example.com` }, { language: 'fr' }])(
    'refuses malformed arguments %#',
    (fields) => expectRefusal(requestCode(fields), 'invalidArgument'),
);

test('refuses a call without arguments', () => expectRefusal(createClient().call('requestCode'), 'invalidArgument'));

test('logs no code and no address', async () => {
    const logStartIndex = readEmulatorLog().length;
    const readNewLog = () => readEmulatorLog().slice(logStartIndex);
    const undeliverableEmail = createUniqueEmail(REJECTED_DOMAIN);
    await requestCode();
    await expectRefusal(requestCode({ email: undeliverableEmail }), 'mailFailed');

    // The CLI writes a function's output after its response.
    await waitUntil(() => expect(readNewLog()).toContain('SMTP delivery failed'));

    const log = readNewLog();
    expect(log).not.toContain(email);
    expect(log).not.toContain(undeliverableEmail);
    expect(log).not.toMatch(new RegExp(`(?<![\\d.])${await readLatestCode(email)}(?!\\d)`));
});
