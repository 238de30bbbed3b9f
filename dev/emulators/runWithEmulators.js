const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const readline = require('node:readline');

const { getPorts } = require('../ports');
const { ROOT_DIRECTORY, SetupError, buildToolEnvironment } = require('../scripts/processes');
const { LOOPBACK_HOST, PROJECT_ID } = require('./constants');
const { copyFunctionsSettings, getEmulatorLogPath, writeEmulatorConfig } = require('./emulatorConfig');
const { startSmtpSink } = require('./smtpSink');

const READY_PATTERN = /All emulators ready/;
// The CLI still reports that it is ready after this failure.
const FUNCTIONS_FAILURE_PATTERN = /Failed to load function definition/;
const FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS = 120;

function buildClientEnvironment(offset, ports) {
    return {
        ...buildToolEnvironment(),
        WARDIYA_PORT_OFFSET: String(offset),
        EXPO_PUBLIC_PORT_OFFSET: String(offset),
        GCLOUD_PROJECT: PROJECT_ID,
        FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
        FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
        FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
    };
}

function spawnFirebaseCli({ configPath, ports, temporaryDirectory }) {
    const options = ['--only', 'auth,firestore,functions', '--project', PROJECT_ID, '--config', configPath];
    return spawn('firebase', ['emulators:start', '--non-interactive', ...options], {
        cwd: ROOT_DIRECTORY,
        env: {
            ...buildToolEnvironment(),
            // The CLI keeps one hub locator file per project in TMPDIR, which two instances must not share.
            TMPDIR: temporaryDirectory,
            SMTP_PORT: String(ports.smtp),
            FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS),
        },
        stdio: ['ignore', 'pipe', 'pipe'],
        // In its own process group the CLI gets one SIGINT, ours. A second makes it exit and leave Java running.
        detached: true,
    });
}

function waitUntilReady(cliProcess, logPath, signal) {
    return new Promise((resolve, reject) => {
        const rejectStartup = () => reject(new SetupError(`The Firebase emulators did not start. See ${logPath}`));
        readline.createInterface({ input: cliProcess.stdout }).on('line', (line) => {
            if (READY_PATTERN.test(line)) {
                resolve();
            } else if (FUNCTIONS_FAILURE_PATTERN.test(line)) {
                rejectStartup();
            }
        });
        cliProcess.once('exit', rejectStartup);
        signal.addEventListener('abort', () => reject(signal.reason));
    });
}

async function stopFirebaseCli(cliProcess) {
    if (cliProcess.exitCode === null && cliProcess.signalCode === null) {
        cliProcess.kill('SIGINT');
        await once(cliProcess, 'exit');
    }
}

/**
 * Starts the emulators and the SMTP sink, awaits `task(env)`, stops them, and resolves to the task's result.
 * `env` points a child process at this instance. The caller runs `checkPrerequisites` first.
 */
async function runWithEmulators({ offset, host = LOOPBACK_HOST, signal }, task) {
    const ports = getPorts(offset);
    const logPath = getEmulatorLogPath(offset);
    console.log(`Starting the Firebase emulators (log: ${path.basename(logPath)})`);

    copyFunctionsSettings();
    const configPath = writeEmulatorConfig({ offset, ports, host });
    const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'wardiya-'));
    const stopSmtpSink = await startSmtpSink(ports);
    const cliProcess = spawnFirebaseCli({ configPath, ports, temporaryDirectory });
    const logStream = fs.createWriteStream(logPath);
    cliProcess.stdout.pipe(logStream, { end: false });
    cliProcess.stderr.pipe(logStream, { end: false });

    try {
        await waitUntilReady(cliProcess, logPath, signal);
        return await task(buildClientEnvironment(offset, ports));
    } finally {
        await stopFirebaseCli(cliProcess);
        await stopSmtpSink();
        fs.rmSync(temporaryDirectory, { recursive: true, force: true });
        fs.rmSync(configPath, { force: true });
    }
}

module.exports = { runWithEmulators };
