const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**'];

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Only tests import dev/.' };
const DEVICE_IMPORTS = {
    regex: '^(@?firebase|expo-(?!font|status-bar)|@react-native-(async-storage|community)/)',
    message: 'Only src/services/ imports firebase or a device API.',
};
const BARREL_IMPORTS = {
    regex: '^(date-fns|date-fns/locale|lucide-react-native|@expo-google-fonts/[^/]+)$',
    message: 'Import the single module: a barrel import adds the whole package to the bundle.',
};
const UNTHEMED_IMPORTS = {
    regex: '^react-native$',
    importNames: ['Text', 'Alert', 'Share', 'Linking', 'I18nManager'],
    message: 'Use the component in src/components/common/ or the adapter in src/services/.',
};
const REACT_IMPORTS = { regex: '^react', message: 'src/domain/ does not depend on React.' };

function restrictLayers(...layerNames) {
    return {
        regex: `^(\\.\\./)+(${layerNames.join('|')})(/|$)`,
        message: 'Imports point from screens towards domain.',
    };
}

function restrictImports(files, patterns) {
    return {
        files,
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, BARREL_IMPORTS, ...patterns] }] },
    };
}

const APP_IMPORTS = [DEVICE_IMPORTS, UNTHEMED_IMPORTS];
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];
const LAYERS_ABOVE_STORE = [...UI_LAYERS, 'background', 'export', 'widgets'];
// The UI reaches these only by changing the store.
const STORE_DRIVEN_LAYERS = ['background', 'sync', 'storage', 'widgets'];

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'screenshots/', 'test-results/']),
    expoConfig,
    {
        rules: {
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            // These rules parse every imported package, which triples the lint time.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['*.config.js', 'bench/**', 'dev/**', 'e2e/**', 'functions/**', ...TEST_FILES],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
    },
    restrictImports(['App.js', 'index.js', 'src/**'], APP_IMPORTS),
    restrictImports(['src/{screens,navigation}/**'], [...APP_IMPORTS, restrictLayers(...STORE_DRIVEN_LAYERS)]),
    restrictImports(
        ['src/{components,hooks,context}/**'],
        [...APP_IMPORTS, restrictLayers('screens', 'navigation', ...STORE_DRIVEN_LAYERS)],
    ),
    restrictImports(['src/{background,export}/**'], [...APP_IMPORTS, restrictLayers(...UI_LAYERS)]),
    restrictImports(['src/store/**'], [...APP_IMPORTS, restrictLayers(...LAYERS_ABOVE_STORE)]),
    restrictImports(['src/sync/**'], [...APP_IMPORTS, restrictLayers(...LAYERS_ABOVE_STORE, 'store')]),
    restrictImports(['src/storage/**'], [...APP_IMPORTS, restrictLayers(...LAYERS_ABOVE_STORE, 'store', 'sync')]),
    restrictImports(
        ['src/domain/**'],
        [
            DEVICE_IMPORTS,
            REACT_IMPORTS,
            restrictLayers(...LAYERS_ABOVE_STORE, 'store', 'storage', 'sync', 'services', 'i18n'),
        ],
    ),
    restrictImports(['src/services/**', 'src/widgets/**'], [restrictLayers(...UI_LAYERS)]),
    {
        files: ['App.js', 'src/**'],
        ignores: [...TEST_FILES, 'src/widgets/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        ':matches(Property > .key, JSXAttribute > .name)[name=/^(margin|padding|border)(Left|Right)/]',
                    message: 'Use the Start or End form so that the layout mirrors in right-to-left languages.',
                },
            ],
        },
    },
]);
