import fs from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

import { ROOT_DIRECTORY } from '../../scripts/processes';
import { BUILD_TIMEOUT_MS, createTemporaryDirectory, runExpo } from '../runExpo';

const ANDROID_MAIN = 'android/app/src/main';

let outputDirectory;
let manifest;

function readOutputFile(relativePath) {
    return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function hasOutputFile(relativePath) {
    return fs.existsSync(path.join(outputDirectory, relativePath));
}

function listPermissions({ isRemoved }) {
    return manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();
}

beforeAll(async () => {
    outputDirectory = createTemporaryDirectory('prebuild');
    for (const name of ['app.json', 'app.config.js', 'package.json', 'assets']) {
        fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
    }
    fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], { cwd: outputDirectory });

    const manifestPath = path.join(outputDirectory, ANDROID_MAIN, 'AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
}, BUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
    test('declares a receiver for each widget', () => {
        const receiverNames = manifest.application[0].receiver.map(({ $ }) => $['android:name']);

        expect(receiverNames).toEqual(['.widget.ShiftWidgetSmall', '.widget.ShiftWidgetMedium']);
    });

    test.each(['small', 'medium'])('updates the %s widget every 30 minutes', (size) => {
        const provider = readOutputFile(`${ANDROID_MAIN}/res/xml/widgetprovider_shiftwidget${size}.xml`);

        expect(provider).toContain('android:updatePeriodMillis="1800000"');
    });

    test("bundles the widget's font", () => {
        expect(hasOutputFile(`${ANDROID_MAIN}/assets/fonts/Newsreader_600SemiBold.ttf`)).toBe(true);
    });

    test('requests only the permissions that the app uses', () => {
        expect(listPermissions({ isRemoved: false })).toEqual([
            'INTERNET',
            'POST_NOTIFICATIONS',
            'RECEIVE_BOOT_COMPLETED',
            'SCHEDULE_EXACT_ALARM',
            'VIBRATE',
        ]);
    });

    test('removes the storage and overlay permissions that libraries add', () => {
        expect(listPermissions({ isRemoved: true })).toEqual([
            'READ_EXTERNAL_STORAGE',
            'SYSTEM_ALERT_WINDOW',
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    test('disables backup', () => {
        expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    });

    test('supports right-to-left layout', () => {
        expect(manifest.application[0].$['android:supportsRtl']).toBe('true');
    });

    test('names the app in Arabic', () => {
        expect(readOutputFile(`${ANDROID_MAIN}/res/values-b+ar/strings.xml`)).toContain('وردية');
    });

    test('locks the activity to portrait', () => {
        expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
    });

    test('draws edge to edge', () => {
        expect(readOutputFile('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
    });

    test('has a monochrome launcher icon', () => {
        expect(readOutputFile(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
    });

    test('has a notification icon', () => {
        expect(hasOutputFile(`${ANDROID_MAIN}/res/drawable-xxxhdpi/notification_icon.png`)).toBe(true);
    });

    test.each([
        ['values', '#F2EBDD'],
        ['values-night', '#15110E'],
    ])('sets the splash background in %s to %s', (directoryName, color) => {
        expect(readOutputFile(`${ANDROID_MAIN}/res/${directoryName}/colors.xml`)).toContain(
            `<color name="splashscreen_background">${color}</color>`,
        );
    });
});

describe('iOS', () => {
    test('has a widget extension target', () => {
        const project = readOutputFile('ios/Wardiya.xcodeproj/project.pbxproj');

        expect(project).toContain('com.apple.product-type.app-extension');
        expect(project).toContain('app.wardiya.widget');
    });

    test('offers the widget in small and medium', () => {
        expect(readOutputFile('ios/ExpoWidgetsTarget/ShiftWidget.swift')).toContain(
            '.supportedFamilies([.systemSmall, .systemMedium])',
        );
    });

    test.each(['Wardiya', 'ExpoWidgetsTarget'])('gives the %s target the app group', (targetName) => {
        expect(readOutputFile(`ios/${targetName}/${targetName}.entitlements`)).toContain('group.app.wardiya');
    });

    test('has the push entitlement', () => {
        expect(readOutputFile('ios/Wardiya/Wardiya.entitlements')).toContain('aps-environment');
    });

    test('declares no tracking in the privacy manifest', () => {
        expect(readOutputFile('ios/Wardiya/PrivacyInfo.xcprivacy')).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    });

    test('declares English and Arabic', () => {
        expect(readOutputFile('ios/Wardiya/Info.plist')).toMatch(
            /CFBundleLocalizations<\/key>\s*<array>\s*<string>en<\/string>\s*<string>ar<\/string>/,
        );
    });

    // With this key, expo-localization resets the direction to the system's at each launch, undoing the app's setting.
    test('omits ExpoLocalization_supportsRTL', () => {
        expect(readOutputFile('ios/Wardiya/Info.plist')).not.toContain('ExpoLocalization_supportsRTL');
    });
});
