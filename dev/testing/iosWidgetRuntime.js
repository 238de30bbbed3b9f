import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { EXPO_ENV } from '../build/runExpo';
import { ROOT_DIRECTORY } from '../scripts/processes';

/** Builds the JavaScript that Xcode embeds in the widget extension, once per version of the two packages in it. */
function readRuntimeBundle() {
    const versions = [require('expo-widgets/package.json').version, require('@expo/ui/package.json').version];
    const bundlePath = path.join(ROOT_DIRECTORY, '.cache', `expo-widgets-${versions.join('-')}.bundle`);
    if (!fs.existsSync(bundlePath)) {
        const scriptPath = path.join(ROOT_DIRECTORY, 'node_modules/expo-widgets/scripts/build-bundle.mjs');
        fs.mkdirSync(path.dirname(bundlePath), { recursive: true });
        execFileSync(process.execPath, [scriptPath, ROOT_DIRECTORY, '--bundle-output', bundlePath], {
            env: EXPO_ENV,
            stdio: 'pipe',
        });
    }
    return fs.readFileSync(bundlePath, 'utf8');
}

/** Evaluates `layoutSource` as the extension does, in a context of its own. Returns `(props, environment) => tree`. */
export function loadIosWidgetLayout(layoutSource) {
    const context = vm.createContext({});
    vm.runInContext(readRuntimeBundle(), context);
    context.__expoWidgetLayout = vm.runInContext(`(${layoutSource})`, context);
    return context.__expoWidgetRender;
}

export function listIosWidgetNodes(node) {
    const children = [node.props.children ?? []].flat(Infinity);
    return [node, ...children.flatMap(listIosWidgetNodes)];
}
