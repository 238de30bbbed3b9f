import { buildShift, buildVacationDay } from '../../dev/testing/factories';
import { buildWorkbook } from '../../dev/testing/rosterFiles';
import { t } from '../../src/i18n';
import { press, startsWith, typeText } from '../support/controls';
import { chooseFile, openImport } from '../support/rosterImport';
import { buildEmptyScenario, buildSeedScenario, test } from '../support/screenshotTest';

const LABELS = 'D,N,,DW,off,ER,D,,D,N,,DW,D,N,,,DW,D,N,,D';
const GRID = [
    'OB-GYN house officers - February 2027',
    `Name,${LABELS.split(',').map((_, index) => index + 1)}`,
    `Salma Hassan,${LABELS}`,
    'Omar Farid,N,,D',
].join('\n');
const MESSAGE = 'Your shifts:\n2/13 D\n2/13 DW\nMon 2/16 N\n2/30 night\n2/18 Labour ward cover\n2/20\nplease confirm';
const NAMES = [
    ...['سلمى حسن', 'سلمى', 'عمر فريد', 'نور سامي', 'هدى عادل', 'يوسف نبيل', 'مريم طارق', 'كريم وائل'],
    'عبد الرحمن محمد عبد العزيز السيد الشرقاوي',
];

function buildScenario() {
    const { userId } = buildSeedScenario();
    return buildEmptyScenario({
        profile: { displayName: 'Salma Hassan' },
        shifts: [
            buildShift({ userId, date: '2027-02-07' }),
            buildShift({ userId, date: '2027-02-09', type: 'dayWork' }),
        ],
        vacationDays: [buildVacationDay({ userId, date: '2027-02-21' })],
    });
}

function scrollToText(page, text) {
    return page
        .getByText(text)
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

// A click is lost when its button moves between press and release, as it does while a screen slides in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ page, openScenario }) => {
    await openScenario(buildScenario());
    await openImport(page);
});

test('file', async ({ page, capture }) => {
    await capture('01-source');
    await chooseFile(page, 'roster.pdf', '%PDF');
    await capture('02-refused');
    await chooseFile(page, 'obgyn-february.csv', GRID);
    await capture('03-preview');
    await press(page, new RegExp(`${t('roster.chooseType')}$`));
    await capture('04-label');
    await press(page, t('common.shiftTypes.day'), 'radio');
    await scrollToText(page, t('roster.sections.labels'));
    await capture('05-remembered-label');
    await press(page, startsWith(t('roster.month')));
    await capture('06-month');
    await press(page, t('common.cancel'));
    await press(page, t('roster.add', { count: 11 }));
    await capture('07-added');
});

test('workbook', async ({ page, capture }) => {
    const rows = [['التاريخ', 'سهر'], ...NAMES.map((name, index) => [index + 1, name])];
    const workbook = buildWorkbook({ Notes: [['Read me']], فبراير: rows, مارس: rows });
    await chooseFile(page, 'جدول امتياز النساء والتوليد النسخة النهائية بعد التعديل.xlsx', workbook);
    await capture('08-sheet');
    await press(page, startsWith('فبراير'));
    await capture('09-name');
    await press(page, NAMES[0], 'radio');
    await capture('10-similar-name');
});

test('text', async ({ page, capture }) => {
    async function readText(text) {
        await press(page, startsWith(t('roster.pastedText')));
        await typeText(page, t('roster.textLabel'), text);
        await press(page, t('roster.readText'));
    }

    await typeText(page, t('roster.textLabel'), MESSAGE);
    await capture('11-text');
    await press(page, t('roster.readText'));
    await capture('12-month-first');
    await scrollToText(page, t('roster.reasons.impossibleDate'));
    await capture('13-unread');
    await readText('7/2 D');
    await capture('14-up-to-date');
    await readText('See you all tomorrow');
    await capture('15-no-shifts');
});
