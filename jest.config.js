// Workers inherit the time zone from this process.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Africa/Cairo';

const ES_MODULE_PACKAGES = ['expo/virtual', 'p-limit', 'yocto-queue', 'p-timeout'];
const REACT_NATIVE_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@gorhom',
    'lucide-react-native',
    'react-error-boundary',
    'firebase',
    '@firebase',
];
const EMULATOR_TEST_PATTERN = '\\.emulator\\.test\\.js$';

function createNodeProject(displayName, testMatch, overrides) {
    return {
        displayName,
        testMatch,
        testEnvironment: 'node',
        testPathIgnorePatterns: ['/node_modules/', EMULATOR_TEST_PATTERN],
        transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
        setupFilesAfterEnv: ['<rootDir>/dev/testing/setupCommon.js'],
        ...overrides,
    };
}

function createNativeProject(platform) {
    const otherPlatform = platform === 'ios' ? 'android' : 'ios';
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/src/{components,context,hooks,navigation,screens,services,widgets}/**/*.test.js'],
        testPathIgnorePatterns: [EMULATOR_TEST_PATTERN, `\\.${otherPlatform}\\.test\\.js$`],
        resolver: 'react-native-worklets/jest/resolver.js',
        // Metro bundles this component's source. Babel does not find the worklets in the CommonJS build that Jest picks.
        moduleNameMapper: {
            '^react-native-gesture-handler/ReanimatedSwipeable$':
                'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        },
        transform: { '\\.mjs$': 'babel-jest' },
        transformIgnorePatterns: [`/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})`],
        setupFilesAfterEnv: ['<rootDir>/dev/testing/setupCommon.js', '<rootDir>/dev/testing/setupNative.js'],
    };
}

module.exports = {
    testTimeout: 60_000,
    // The default leaves a core free, which on a two-core machine means a single worker.
    maxWorkers: '100%',
    projects: [
        createNodeProject('domain', ['<rootDir>/src/domain/**/*.test.js']),
        createNodeProject('data', [
            '<rootDir>/src/{background,config,export,i18n,storage,store,sync,theme}/**/*.test.js',
            '<rootDir>/dev/seed/**/*.test.js',
        ]),
        createNativeProject('ios'),
        createNativeProject('android'),
        createNodeProject('backend', ['<rootDir>/**/*.emulator.test.js'], {
            testPathIgnorePatterns: ['/node_modules/'],
        }),
        createNodeProject('build', ['<rootDir>/dev/build/**/*.test.js']),
    ],
};
