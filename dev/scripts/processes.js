const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

/** A failure that the developer can fix, printed as one line without a stack trace. */
class SetupError extends Error {}

/** Returns an environment in which the project's tools are on PATH and make no network request. */
function buildToolEnvironment() {
    return {
        ...process.env,
        PATH: [path.join(ROOT_DIRECTORY, 'node_modules/.bin'), process.env.PATH].join(path.delimiter),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        NO_UPDATE_NOTIFIER: '1',
        // Without it Google's auth library probes the cloud metadata address.
        METADATA_SERVER_DETECTION: 'none',
    };
}

/** Resolves to the command's exit code. When `signal` aborts, the command is terminated and still awaited. */
async function runCommand([command, ...commandArguments], { env, signal }) {
    signal.throwIfAborted();
    const child = spawn(command, commandArguments, { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' });
    const terminateChild = () => child.kill('SIGINT');
    signal.addEventListener('abort', terminateChild);
    try {
        const [exitCode] = await once(child, 'exit');
        return exitCode ?? 1;
    } catch (error) {
        throw new SetupError(`Cannot run ${command}: ${error.message}`);
    } finally {
        signal.removeEventListener('abort', terminateChild);
    }
}

/** Calls `main(signal)` and exits with the code that it resolves to. `signal` aborts on Ctrl-C or termination. */
async function runScript(main) {
    const controller = new AbortController();
    for (const signalName of TERMINATION_SIGNALS) {
        process.on(signalName, () => controller.abort());
    }
    try {
        process.exitCode = await main(controller.signal);
    } catch (error) {
        if (controller.signal.aborted) {
            process.exitCode = INTERRUPTED_EXIT_CODE;
            return;
        }
        console.error(error instanceof SetupError ? error.message : error);
        process.exitCode = 1;
    }
}

module.exports = { ROOT_DIRECTORY, SetupError, buildToolEnvironment, runCommand, runScript };
