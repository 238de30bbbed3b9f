import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { DARK_WIDGET_COLORS, LIGHT_WIDGET_COLORS } from '../../../src/widgets/widgetColors';
import { getWidgetContent } from '../../../src/widgets/widgetContent';
import { PROJECT_ID } from '../../emulators/constants';
import { getPorts } from '../../ports';
import { FAKE_PUSH_TOKEN } from '../../standIns/push';
import { listIosWidgetNodes, loadIosWidgetLayout } from '../../testing/iosWidgetRuntime';
import { buildSnapshotForState, WIDGET_NOW } from '../../testing/widgetCases';
import { TEST_LOGINS } from '../../testLogins';
import { ROOT_DIRECTORY } from '../../scripts/processes';
import { BUILD_TIMEOUT_MS, createTemporaryDirectory, runExpo } from '../runExpo';

const RELEASE_SETTINGS = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'release-api-key',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'release-project.firebaseapp.com',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'release-app-id',
};
// Metro caches modules with the settings inlined, so this export must not share a real build's cache.
const METRO_CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/release-bundle-test');

let outputDirectory;

/** Returns the platform's JavaScript, and the project-relative path of each module in it. */
function readBundle(platform) {
    const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
    return { code: fs.readFileSync(bundlePath, 'utf8'), modulePaths: sources.map((name) => name.replace(/^\//, '')) };
}

/** Returns the `texts` that occur in `code`, so that a failure does not print the bundle. */
function listOccurringTexts(code, texts) {
    return texts.filter((text) => code.includes(text));
}

beforeAll(() => {
    outputDirectory = createTemporaryDirectory('export');
    fs.mkdirSync(METRO_CACHE_DIRECTORY, { recursive: true });
    const platformArgs = ['--platform', 'ios', '--platform', 'android'];
    runExpo(['export', ...platformArgs, '--no-bytecode', '--source-maps', '--output-dir', outputDirectory], {
        env: { ...RELEASE_SETTINGS, TMPDIR: METRO_CACHE_DIRECTORY },
    });
}, BUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe.each([
    ['ios', ['src/services/widget.js', 'src/widgets/IosWidget.js']],
    ['android', ['src/services/widget.android.js', 'src/widgets/AndroidWidget.js']],
])('the %s release bundle', (platform, expectedWidgetPaths) => {
    let bundle;

    beforeAll(() => {
        bundle = readBundle(platform);
    });

    test("holds its own platform's widget only", () => {
        const widgetPaths = bundle.modulePaths.filter((name) => /^src\/(services\/widget.*|.*Widget)\.js$/.test(name));

        expect(widgetPaths.sort()).toEqual(expectedWidgetPaths);
    });

    test('holds no module from dev/, e2e/, bench/ or a test directory', () => {
        expect(bundle.modulePaths.filter((name) => /^(dev|e2e|bench)\/|^src\/.*__tests__/.test(name))).toEqual([]);
    });

    test('holds the Firebase settings from the environment', () => {
        const settings = Object.values(RELEASE_SETTINGS);

        expect(listOccurringTexts(bundle.code, settings)).toEqual(settings);
    });

    test('holds no test login or fake token', () => {
        const credentials = Object.values(TEST_LOGINS).flatMap(({ email, password }) => [email, password]);

        expect(listOccurringTexts(bundle.code, [...credentials, FAKE_PUSH_TOKEN])).toEqual([]);
    });

    test('holds no emulator project or address', () => {
        const { auth, firestore, functions } = getPorts();
        const addresses = ['127.0.0.1', 'localhost', '10.0.2.2'].flatMap((host) =>
            [auth, firestore, functions].map((port) => `${host}:${port}`),
        );

        expect(listOccurringTexts(bundle.code, [PROJECT_ID, ...addresses])).toEqual([]);
    });
});

/** Babel compiles the layout to a string literal, which is found by the widget family that it names. */
function extractIosLayoutSource(code) {
    const [literal] = code.match(/([`"'])function\((?:\\.|(?!\1).)*?systemSmall(?:\\.|(?!\1).)*\1/s);
    return vm.runInNewContext(literal);
}

// The release transform differs from Jest's, and a Babel helper in the layout would fail only on a phone.
test(
    "the iOS widget layout in the release bundle runs in the extension's runtime",
    () => {
        const renderLayout = loadIosWidgetLayout(extractIosLayoutSource(readBundle('ios').code));
        const props = {
            content: getWidgetContent(buildSnapshotForState('onDuty'), WIDGET_NOW),
            palettes: { light: LIGHT_WIDGET_COLORS, dark: DARK_WIDGET_COLORS },
        };

        const nodes = listIosWidgetNodes(renderLayout(props, { widgetFamily: 'systemSmall' }));

        expect(nodes.map((node) => node.props.text)).toContain('08:00–20:00');
    },
    BUILD_TIMEOUT_MS,
);
