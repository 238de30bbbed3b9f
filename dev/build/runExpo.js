import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');
export const BUILD_TIMEOUT_MS = 600_000;

export function createTemporaryDirectory(name) {
    return fs.mkdtempSync(path.join(os.tmpdir(), `wardiya-${name}-`));
}

/** Runs the Expo CLI offline and without Jest's environment, which would change what Babel emits. */
export function runExpo(args, { cwd = PROJECT_ROOT, env = {} } = {}) {
    const { JEST_WORKER_ID, NODE_ENV, ...inheritedEnv } = process.env;
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd,
        env: { ...inheritedEnv, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
        stdio: 'pipe',
        timeout: BUILD_TIMEOUT_MS,
    });
}
