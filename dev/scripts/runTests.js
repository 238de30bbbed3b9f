// Runs every test level, also after one has failed, and exits with 1 if any did.
const { runWithEmulators } = require('../emulators/runWithEmulators');
const { getPorts } = require('../ports');
const { findChromium } = require('./chromium');
const { checkPrerequisites } = require('./prerequisites');
const { SetupError, buildToolEnvironment, runCommand, runScript } = require('./processes');

// `npm run dev` uses offset 0, so the two can run side by side.
const DEFAULT_PORT_OFFSET = 20;

const buildJestCommand = (...projectNames) => ['jest', '--selectProjects', ...projectNames];

const STANDALONE_LEVELS = [
    { name: 'Domain, data and screens', command: buildJestCommand('domain', 'data', 'ios', 'android') },
    {
        name: 'Domain, west of UTC',
        command: buildJestCommand('domain'),
        extraEnv: { TEST_TIME_ZONE: 'America/Los_Angeles' },
    },
    { name: 'Build', command: buildJestCommand('build') },
];
const EMULATOR_LEVELS = [
    // One file at a time: the Firestore emulator can stall a client's listeners while another client writes heavily.
    { name: 'Backend', command: [...buildJestCommand('backend'), '--runInBand'] },
    { name: 'End to end', command: ['playwright', 'test', '--project', 'e2e'] },
];

function checkChromium() {
    if (!findChromium()) {
        throw new SetupError(
            'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome binary.',
        );
    }
}

async function runLevels(levels, { env, signal }) {
    const results = [];
    for (const { name, command, extraEnv } of levels) {
        console.log(`\n=== ${name} ===`);
        const exitCode = await runCommand(command, { env: { ...env, ...extraEnv }, signal });
        results.push({ name, hasPassed: exitCode === 0 });
    }
    return results;
}

runScript(async (signal) => {
    const offset = process.env.WARDIYA_PORT_OFFSET ?? DEFAULT_PORT_OFFSET;
    await checkPrerequisites(getPorts(offset));
    checkChromium();

    const results = [
        ...(await runLevels(STANDALONE_LEVELS, { env: buildToolEnvironment(), signal })),
        ...(await runWithEmulators({ offset, signal }, (env) => runLevels(EMULATOR_LEVELS, { env, signal }))),
    ];

    console.log(['', ...results.map(({ name, hasPassed }) => `${hasPassed ? 'PASS' : 'FAIL'}  ${name}`)].join('\n'));
    return results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
});
