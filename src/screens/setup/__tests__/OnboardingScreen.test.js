import { screen } from '@testing-library/react-native';

import { pickValue, press, typeText } from '../../../../dev/testing/interactions';
import { openInternshipStep, openNameStep, openRotationsStep } from '../../../../dev/testing/onboardingSteps';

const YEAR_1_ALLOWANCE = 'Year 1 vacation days';

async function finishFromInternshipStep() {
    await press(/^Ain Shams/, 'radio');
    await press('Continue');
    await press('Open my calendar');
}

describe('name step', () => {
    test.each([
        ['   ', 'Enter your name.'],
        ['a'.repeat(41), 'Keep your name to 40 characters.'],
    ])('refuses the name "%s" and keeps it', async (name, expectedMessage) => {
        await openNameStep();

        await typeText('Your name', name);
        await press('Continue');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(screen.getByLabelText('Your name')).toHaveDisplayValue(name);
    });

    test('signs out', async () => {
        await openNameStep();

        await press('Sign out');

        expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });

    test('keeps the name after a step back', async () => {
        await openInternshipStep();

        await press('Back');

        expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Salma Hassan');
    });
});

describe('internship step', () => {
    test('requires a programme', async () => {
        await openInternshipStep();

        await press('Continue');

        expect(screen.getByText('Choose your programme.')).toBeOnTheScreen();
    });

    test('presets the start date to the latest 1 March', async () => {
        await openInternshipStep({ now: new Date(2027, 0, 13, 12) });

        expect(screen.getByLabelText('Start date, 1 Mar 2026')).toBeOnTheScreen();
    });

    test('derives the year from the start date', async () => {
        await openInternshipStep();

        await pickValue(/^Start date/, '2026-01-01');

        expect(screen.getByRole('radio', { name: '2' })).toBeChecked();
    });

    test('moves the start date by twelve months when the other year is confirmed', async () => {
        const app = await openInternshipStep();

        await press('2', 'radio');
        await press('Move start date');
        await finishFromInternshipStep();

        expect(app.listSyncedRecords('profiles')).toMatchObject([{ internshipStart: '2026-03-01', currentYear: 2 }]);
    });

    test('keeps the year when the move is declined', async () => {
        await openInternshipStep();

        await press('2', 'radio');
        await press('Cancel');

        expect(screen.getByRole('radio', { name: '1' })).toBeChecked();
    });

    test('steps each allowance by one day', async () => {
        const app = await openInternshipStep();

        await press('Increase Year 1 vacation days');
        await press('Decrease Year 2 vacation days');
        await finishFromInternshipStep();

        expect(app.listSyncedRecords('profiles')[0].vacationAllowance).toEqual({ year1: 11, year2: 9 });
    });

    test('accepts an allowance in Arabic-Indic digits', async () => {
        const app = await openInternshipStep();

        await typeText(YEAR_1_ALLOWANCE, '٢١');
        await finishFromInternshipStep();

        expect(app.listSyncedRecords('profiles')[0].vacationAllowance.year1).toBe(21);
    });

    test.each([
        ['0', 'Decrease'],
        ['60', 'Increase'],
    ])('at an allowance of %s disables %s', async (text, verb) => {
        await openInternshipStep();

        await typeText(YEAR_1_ALLOWANCE, text);

        expect(screen.getByLabelText(`${verb} ${YEAR_1_ALLOWANCE}`)).toBeDisabled();
    });

    test.each(['61', '-1', '2.5', 'ten', ''])('refuses the allowance "%s" and keeps it', async (text) => {
        await openInternshipStep();
        await press(/^Kasr Aini/, 'radio');

        await typeText(YEAR_1_ALLOWANCE, text);
        await press('Continue');

        expect(screen.getByText('Enter a whole number of days from 0 to 60.')).toBeOnTheScreen();
        expect(screen.getByLabelText(YEAR_1_ALLOWANCE)).toHaveDisplayValue(text);
    });
});

test('saves the profile with its defaults', async () => {
    const app = await openRotationsStep();

    await press('Open my calendar');

    expect(app.listSyncedRecords('profiles')).toMatchObject([
        {
            displayName: 'Salma Hassan',
            programme: 'kasrAini',
            internshipStart: '2027-03-01',
            currentYear: 1,
            vacationAllowance: { year1: 10, year2: 10 },
            theme: 'system',
        },
    ]);
});

test('opens the Calendar after finishing offline', async () => {
    const app = await openRotationsStep();
    await app.setOnline(false);

    await press('Open my calendar');

    expect(screen.getByLabelText(/^Rotations, Internal Medicine/)).toBeOnTheScreen();
});
