import { createWidget as createNativeWidget } from 'expo-widgets';

import appJson from '../../../app.json';
import { listIosWidgetNodes, loadIosWidgetLayout } from '../../../dev/testing/iosWidgetRuntime';
import {
    buildSnapshotForState,
    WIDGET_COLOR_CASES,
    WIDGET_NOW,
    WIDGET_TEXT_CASES,
} from '../../../dev/testing/widgetCases';
import { toLocalDate } from '../../domain/dates';
import { createWidget } from '../widget';

const mockUpdateTimeline = jest.fn();
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: mockUpdateTimeline })) }));

const WIDGET_FAMILIES = { small: 'systemSmall', medium: 'systemMedium' };
const ENVIRONMENT = {
    widgetFamily: 'systemSmall',
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};
const RUNTIME_BUILD_TIMEOUT_MS = 300_000;

let widget;
let registration;
let renderLayout;

async function writeTimeline(state, language) {
    await widget.update(buildSnapshotForState(state, language));
    return mockUpdateTimeline.mock.lastCall[0];
}

async function renderNodes(state, { language, ...environment } = {}) {
    const [entry] = await writeTimeline(state, language);
    return listIosWidgetNodes(renderLayout(entry.props, { ...ENVIRONMENT, ...environment }));
}

function findModifier(node, type) {
    return node.props.modifiers?.find((modifier) => modifier.$type === type);
}

function listTexts(nodes) {
    return nodes
        .filter((node) => node.type === 'TextView')
        .map((node) => (findModifier(node, 'textCase') ? node.props.text.toUpperCase() : node.props.text));
}

function findChip(nodes) {
    return nodes.find((node) => findModifier(node, 'cornerRadius'));
}

beforeAll(() => {
    widget = createWidget();
    const [name, layoutSource] = createNativeWidget.mock.lastCall;
    registration = { name };
    renderLayout = loadIosWidgetLayout(layoutSource);
}, RUNTIME_BUILD_TIMEOUT_MS);

beforeEach(() => jest.useFakeTimers({ now: WIDGET_NOW }));
afterEach(() => jest.useRealTimers());

test('registers the widget under its name in app.json', () => {
    const [, pluginOptions] = appJson.expo.plugins.find(([name]) => name === 'expo-widgets');

    expect(pluginOptions.widgets.map(({ name }) => name)).toEqual([registration.name]);
});

test('writes an entry for now and for each later change', async () => {
    const timeline = await writeTimeline('onDuty');

    expect(timeline.map(({ date }) => date)).toEqual([
        WIDGET_NOW,
        toLocalDate('2027-01-14', '00:00'),
        toLocalDate('2027-01-15', '08:00'),
        toLocalDate('2027-02-13', '00:00'),
    ]);
});

test.each(['onDuty', 'noShifts', 'signedOut'])('writes no null or undefined prop when %s', async (state) => {
    const timeline = await writeTimeline(state);

    expect(JSON.stringify(timeline, (_, value) => value ?? null)).not.toContain('null');
});

test.each(WIDGET_TEXT_CASES)('renders %s in %s, language %s', async (state, size, language, expectedTexts) => {
    const nodes = await renderNodes(state, { language, widgetFamily: WIDGET_FAMILIES[size] });

    expect(listTexts(nodes)).toEqual(expectedTexts);
});

test.each(WIDGET_COLOR_CASES)('renders the %s colours', async (colorScheme, expectedColors) => {
    const nodes = await renderNodes('onDuty', { colorScheme });

    const title = nodes.find((node) => node.props.text === 'Day');
    expect({
        surface: findModifier(nodes[0], 'containerBackground').style.color,
        title: findModifier(title, 'foregroundStyle').style.color,
        chip: findModifier(findChip(nodes), 'background').style.color,
    }).toEqual(expectedColors);
});

test('leaves the chip unfilled on a tinted home screen', async () => {
    const nodes = await renderNodes('onDuty', { widgetRenderingMode: 'accented' });

    expect(findModifier(findChip(nodes), 'background').style.color).toBe('#00000000');
});

test('adds its own margins before iOS 17', async () => {
    const [root] = await renderNodes('onDuty', { widgetContentMargins: undefined });

    expect(findModifier(root, 'padding').all).toBe(16);
});

test('aligns Arabic to the right', async () => {
    const nodes = await renderNodes('onDuty', { language: 'ar' });

    expect(nodes.find((node) => node.type === 'VStackView').props.alignment).toBe('trailing');
});

test('is read aloud as one label', async () => {
    const [root] = await renderNodes('onDuty');

    expect(findModifier(root, 'accessibilityLabel').label).toBe(
        'Today. Day. 08:00–20:00. OB-GYN. Next: Night, Thu 14 Jan',
    );
});

test("renders the mark for WidgetKit's placeholder, which has no props", () => {
    expect(renderLayout({}, ENVIRONMENT).props.systemName).toBe('circle.lefthalf.filled');
});
