import fs from 'node:fs';
import path from 'node:path';

import { BUILD_TIMEOUT_MS, createTemporaryDirectory, runExpo } from '../runExpo';

// A development bundle keeps the device's branch of dev/index.js, so its imports must resolve for the browser too.
test(
    'the dev entry bundles in development mode for the browser',
    () => {
        const outputDirectory = createTemporaryDirectory('dev-export');

        runExpo(['export', '--platform', 'web', '--dev', '--output-dir', outputDirectory, 'dev']);

        const bundleNames = fs.readdirSync(path.join(outputDirectory, '_expo/static/js/web'));
        fs.rmSync(outputDirectory, { recursive: true });
        expect(bundleNames).toContainEqual(expect.stringMatching(/^index-.*\.js$/));
    },
    BUILD_TIMEOUT_MS,
);
