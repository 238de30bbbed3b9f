import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY, buildToolEnvironment } from '../scripts/processes';

export const BUILD_TIMEOUT_MS = 1_200_000;

/** Without Jest's variables, which would change what Babel emits. */
export const EXPO_ENV = {
    ...buildToolEnvironment(),
    JEST_WORKER_ID: undefined,
    NODE_ENV: undefined,
    CI: '1',
    EXPO_NO_DOTENV: '1',
};

export function createTemporaryDirectory(name) {
    return fs.mkdtempSync(path.join(os.tmpdir(), `wardiya-${name}-`));
}

export function runExpo(args, { cwd = ROOT_DIRECTORY, env = {} } = {}) {
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd,
        env: { ...EXPO_ENV, ...env },
        stdio: 'pipe',
        timeout: BUILD_TIMEOUT_MS,
    });
}
