import { screen } from '@testing-library/react-native';

import { buildClockIn, buildRotationBlock, buildShift, buildVacationDay } from '../../../dev/testing/factories';
import { buildGroupOptions } from '../../../dev/testing/groupFixtures';
import { openTab, press, typeText } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const FULL_ACCOUNT = {
    ...buildGroupOptions(),
    shifts: [buildShift(), buildShift({ date: '2027-03-08' }), buildShift({ userId: 'omar' })],
    clockIns: [buildClockIn()],
    vacationDays: [buildVacationDay({ date: '2027-03-20' })],
    rotationBlocks: [buildRotationBlock()],
};
const SIGNED_OUT = { userId: null };
const NEW_ACCOUNT = { profile: null };

const pressButton = (name) => () => press(name);
const pressRadio = (name) => () => press(name, 'radio');
const pressTab = (name) => () => openTab(name);
const enterText = (label, text) => () => typeText(label, text);

const INTERNSHIP_STEPS = [enterText('Your name', 'Salma'), pressButton('Continue')];
const IMPORT_STEPS = [pressButton('Quick fill'), pressButton('Import')];

/** Each entry is a screen's name, the `renderApp` options and the steps that reach it. */
const SCREENS = [
    ['Sign in', SIGNED_OUT, []],
    [
        'Sign in by code',
        SIGNED_OUT,
        [pressRadio('E-mail code'), enterText('E-mail', 'a@example.com'), pressButton('Send code')],
    ],
    ['Create an account', SIGNED_OUT, [pressButton(/Create an account/)]],
    ['Forgot password', SIGNED_OUT, [pressButton('Forgot password')]],
    ['Profile check', { isSynced: false, isOnline: false }, []],
    ['Onboarding, name', NEW_ACCOUNT, []],
    ['Onboarding, internship', NEW_ACCOUNT, INTERNSHIP_STEPS],
    ['Onboarding, rotations', NEW_ACCOUNT, [...INTERNSHIP_STEPS, pressRadio(/^Kasr Aini/), pressButton('Continue')]],
    ['Calendar, month', FULL_ACCOUNT, []],
    ['Calendar, week', FULL_ACCOUNT, [pressRadio('Week')]],
    ['Day detail', FULL_ACCOUNT, [pressButton(/^Wednesday 10 March/)]],
    ['Shift editor', FULL_ACCOUNT, [pressButton('Add shift')]],
    ['Date picker', FULL_ACCOUNT, [pressButton('Add shift'), pressButton(/^Date/)]],
    ['Quick fill', FULL_ACCOUNT, [pressButton('Quick fill')]],
    ['Import', FULL_ACCOUNT, IMPORT_STEPS],
    [
        'Import preview',
        FULL_ACCOUNT,
        [...IMPORT_STEPS, enterText(/^Or paste/, '10/3 Day work\n12/3 N'), pressButton('Find my shifts')],
    ],
    ['Rotations', FULL_ACCOUNT, [pressButton(/^Rotations/)]],
    ['Rotation editor', FULL_ACCOUNT, [pressButton(/^Rotations/), pressButton('Add rotation')]],
    ['Attendance', FULL_ACCOUNT, [pressTab('Attendance')]],
    ['Stats', FULL_ACCOUNT, [pressTab('Stats')]],
    ['Export', FULL_ACCOUNT, [pressTab('Stats'), pressButton('Export')]],
    ['Vacation', FULL_ACCOUNT, [pressTab('Vacation')]],
    ['Vacation editor', FULL_ACCOUNT, [pressTab('Vacation'), pressButton('Add days'), pressButton(/^Monday 15 March/)]],
    ['Group', FULL_ACCOUNT, [pressButton('Group')]],
    ['Group settings', FULL_ACCOUNT, [pressButton('Group'), pressButton('Group settings')]],
    ['Create a group', {}, [pressButton('Group'), pressButton('Create a group')]],
    ['Join a group', {}, [pressButton('Group'), pressButton('Join with a code')]],
    ['Settings', FULL_ACCOUNT, [pressButton('Settings')]],
    ['Profile', FULL_ACCOUNT, [pressButton('Settings'), pressButton(/^Salma Hassan/)]],
    ['Shift times', FULL_ACCOUNT, [pressButton('Settings'), pressButton(/^Shift times/)]],
    ['Privacy', FULL_ACCOUNT, [pressButton('Settings'), pressButton('Privacy')]],
    ['Delete account', FULL_ACCOUNT, [pressButton('Settings'), pressButton('Delete account')]],
];

/** A Pressable's host view has `onClick`. */
function listControls() {
    return screen.UNSAFE_root.findAll(({ type, props }) => type === 'TextInput' || (type === 'View' && props.onClick));
}

function isLabelled({ type, props }) {
    const label = props['aria-label'] ?? props.accessibilityLabel;
    const isHidden = props['aria-hidden'];
    const hasRole = type === 'TextInput' || Boolean(props.role);
    return isHidden || (hasRole && Boolean(label));
}

test.each(SCREENS)('every control of "%s" has a role and a label', async (screenName, options, steps) => {
    await renderApp(options);
    for (const runStep of steps) {
        await runStep();
    }

    const controls = listControls();

    expect(controls.length).toBeGreaterThan(0);
    expect(controls.filter((control) => !isLabelled(control)).map(({ props }) => Object.keys(props))).toEqual([]);
});
