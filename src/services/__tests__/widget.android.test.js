import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';

import appJson from '../../../app.json';
import {
    buildSnapshotForState,
    WIDGET_COLOR_CASES,
    WIDGET_NOW,
    WIDGET_TEXT_CASES,
} from '../../../dev/testing/widgetCases';
import { toLocalDate } from '../../domain/dates';
import { createWidget } from '../widget';

// Only the native module is replaced, so the library's own tree builder and task registration run.
jest.mock('react-native-android-widget', () => {
    require('react-native').NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
    return jest.requireActual('react-native-android-widget');
});
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const WIDGET_INFOS = {
    small: { widgetName: 'ShiftWidgetSmall', widgetId: 1, width: 168, height: 168 },
    medium: { widgetName: 'ShiftWidgetMedium', widgetId: 2, width: 352, height: 168 },
};

let widget;
let runHeadlessTask;

function listNodes(node) {
    return [node, ...node.children.flatMap(listNodes)];
}

function listTexts(nodes) {
    return nodes.filter((node) => node.type === 'TextWidget').map((node) => node.props.text);
}

function listDrawnNodes(size, colorScheme = 'light') {
    const [trees] = NativeModules.AndroidWidget.drawWidgetById.mock.calls.findLast(
        ([, , widgetId]) => widgetId === WIDGET_INFOS[size].widgetId,
    );
    return listNodes(trees[colorScheme]);
}

async function updateWidget(state, language) {
    await widget.update(buildSnapshotForState(state, language));
    // requestWidgetUpdate resolves before it draws.
    await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
    jest.useFakeTimers({ now: WIDGET_NOW });
    await AsyncStorage.clear();
    NativeModules.AndroidWidget.drawWidgetById.mockClear();
    NativeModules.AndroidWidget.getWidgetInfo.mockImplementation(async (name) =>
        Object.values(WIDGET_INFOS).filter(({ widgetName }) => widgetName === name),
    );
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, getTask) => {
        runHeadlessTask = getTask();
    });
    widget = createWidget();
});

afterEach(() => jest.useRealTimers());

test('draws every widget that app.json declares', async () => {
    const [, pluginOptions] = appJson.expo.plugins.find(([name]) => name === 'react-native-android-widget');

    await updateWidget('onDuty');

    const drawnNames = NativeModules.AndroidWidget.drawWidgetById.mock.calls.map(([, widgetName]) => widgetName);
    expect(drawnNames).toEqual(pluginOptions.widgets.map(({ name }) => name));
});

test.each(WIDGET_TEXT_CASES)('renders %s in %s, language %s', async (state, size, language, expectedTexts) => {
    await updateWidget(state, language);

    expect(listTexts(listDrawnNodes(size))).toEqual(expectedTexts);
});

test.each(WIDGET_COLOR_CASES)('renders the %s colours', async (colorScheme, expectedColors) => {
    await updateWidget('onDuty');

    const nodes = listDrawnNodes('small', colorScheme);
    expect({
        surface: nodes[0].props.backgroundColor,
        title: nodes.find((node) => node.props.text === 'Day').props.color,
        chip: nodes.find((node) => node.children.some((child) => child.props.text === 'D')).props.backgroundColor,
    }).toEqual(expectedColors);
});

test('opens the app on a tap', async () => {
    await updateWidget('onDuty');

    expect(listDrawnNodes('small')[0].props.clickAction).toBe('OPEN_APP');
});

test('is read aloud as one label', async () => {
    await updateWidget('offToday');

    expect(listDrawnNodes('small')[0].props.accessibilityLabel).toBe('Off today. Next: Night, Thu 14 Jan');
});

test('rolls over in a periodic update with the app closed', async () => {
    await updateWidget('noDepartment');
    jest.setSystemTime(toLocalDate('2027-01-14', '00:01'));

    await runHeadlessTask({ ...WIDGET_INFOS.small, widgetAction: 'WIDGET_UPDATE' });

    expect(listTexts(listDrawnNodes('small'))).toEqual(['TODAY', 'Off today', 'No upcoming shifts']);
});

test('asks to sign in when added before the first launch', async () => {
    await runHeadlessTask({ ...WIDGET_INFOS.small, widgetAction: 'WIDGET_ADDED' });

    expect(listTexts(listDrawnNodes('small'))).toEqual(['Sign in in the app']);
});

test('shortens the next shift to its date in a low widget', async () => {
    await updateWidget('onDuty');

    await runHeadlessTask({ ...WIDGET_INFOS.small, height: 120, widgetAction: 'WIDGET_RESIZED' });

    expect(listTexts(listDrawnNodes('small')).at(-1)).toBe('Next · Thu 14 Jan');
});

test('takes the medium layout when the small widget is widened', async () => {
    await updateWidget('onDuty');

    await runHeadlessTask({ ...WIDGET_INFOS.small, width: 300, widgetAction: 'WIDGET_RESIZED' });

    expect(listTexts(listDrawnNodes('small'))).toContain('NEXT · THU 14 JAN');
});
