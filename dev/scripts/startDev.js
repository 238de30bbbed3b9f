// Usage: npm run dev [-- --lan]
const { setTimeout } = require('node:timers/promises');
const { parseArgs } = require('node:util');

const { LOOPBACK_HOST } = require('../emulators/constants');
const { runWithEmulators } = require('../emulators/runWithEmulators');
const { getPorts } = require('../ports');
const { TEST_LOGINS } = require('../testLogins');
const { checkPrerequisites } = require('./prerequisites');
const { SetupError, runCommand, runScript } = require('./processes');

const POLL_INTERVAL_MS = 500;

function parseOptions() {
    try {
        return parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
    } catch (error) {
        throw new SetupError(`${error.message}. Usage: npm run dev [-- --lan]`);
    }
}

/** Resolves to true once Metro responds, or to false as soon as `hasExited()` is true. */
async function waitForMetro(address, hasExited) {
    while (!hasExited()) {
        const response = await fetch(`${address}/status`).catch(() => null);
        if (response?.ok) {
            return true;
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
    return false;
}

function printInstructions(address, isLan) {
    const loginLines = Object.values(TEST_LOGINS).map(
        ({ email, password, description }) => `  ${email.padEnd(20)} ${password}   ${description}`,
    );
    const phoneLine = isLan
        ? 'The emulators are open to this network, without authentication.'
        : 'For a development build on a phone, run: npm run dev -- --lan';
    console.log(
        [
            `\nWardiya is running at ${address}`,
            phoneLine,
            '\nTest logins:',
            ...loginLines,
            '\nE-mailed sign-in codes are printed here. Press Ctrl-C to stop.\n',
        ].join('\n'),
    );
}

async function runMetro({ port, isLan, env, signal }) {
    const address = `http://localhost:${port}`;
    const options = ['--web', '--dev-client', '--port', String(port), isLan ? '--lan' : '--localhost'];
    let hasExited = false;
    const [exitCode] = await Promise.all([
        runCommand(['expo', 'start', 'dev', ...options], { env: { ...env, BROWSER: 'none' }, signal }).finally(() => {
            hasExited = true;
        }),
        waitForMetro(address, () => hasExited).then((isReady) => isReady && printInstructions(address, isLan)),
    ]);
    return signal.aborted ? 0 : exitCode;
}

runScript(async (signal) => {
    const { lan: isLan } = parseOptions();
    const offset = process.env.WARDIYA_PORT_OFFSET ?? 0;
    const ports = getPorts(offset);
    await checkPrerequisites(ports);

    return runWithEmulators({ offset, host: isLan ? '0.0.0.0' : LOOPBACK_HOST, signal }, async (env) => {
        const seedExitCode = await runCommand(['tsx', 'dev/seed/seedEmulators.js'], { env, signal });
        if (seedExitCode !== 0) {
            throw new SetupError(`Seeding the emulators failed with exit code ${seedExitCode}.`);
        }
        return runMetro({ port: ports.web, isLan, env, signal });
    });
});
