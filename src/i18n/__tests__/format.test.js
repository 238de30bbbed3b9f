import { AppError } from '../../domain/errors';
import {
    formatDate,
    formatDateRange,
    formatDepartment,
    formatError,
    formatInlineDate,
    formatTimeRange,
    isolateText,
} from '../format';
import { resolveLanguage, setLanguage, t } from '../index';

afterEach(() => setLanguage('en'));

test.each([
    ['system', ['fr', 'ar', 'en'], 'ar'],
    ['system', ['fr'], 'en'],
    ['en', ['ar'], 'en'],
])('resolves the setting %s on a device in %j to %s', (setting, deviceLanguages, expectedLanguage) => {
    expect(resolveLanguage(setting, deviceLanguages)).toBe(expectedLanguage);
});

test.each([
    ['2027-01-09', '2027-01-15', 'dayMonth', '9–15 Jan'],
    ['2027-01-30', '2027-02-05', 'dayMonth', '30 Jan – 5 Feb'],
    ['2027-01-09', '2027-01-09', 'dayMonth', '9 Jan'],
])('formats the range %s to %s in the style %s as %s', (startDate, endDate, style, expectedText) => {
    expect(formatDateRange({ startDate, endDate }, style)).toBe(expectedText);
});

test('writes an Arabic date with Western digits', () => {
    setLanguage('ar');

    expect(formatDate('2027-01-13', 'long')).toBe('الأربعاء 13 يناير');
});

test('joins an inline date with no-break spaces', () => {
    expect(formatInlineDate('2026-03-01', 'dayMonthYear')).toBe('1\u00a0Mar\u00a02026');
});

test('isolates an English note in the Arabic interface', () => {
    setLanguage('ar');

    expect(isolateText('Check bed 4.')).toBe('\u2068Check bed 4.\u2069');
});

test('isolates a time range from Arabic text', () => {
    setLanguage('ar');

    expect(formatTimeRange({ start: '20:00', end: '08:00' })).toBe('\u206620:00–08:00\u2069');
});

test.each([
    [1, 'يوم واحد'],
    [2, 'يومان'],
    [3, '3 أيام'],
    [11, '11 يومًا'],
    [100, '100 يوم'],
])('selects the Arabic plural form of %i', (count, expectedText) => {
    setLanguage('ar');

    expect(t('common.dayCount', { count })).toBe(expectedText);
});

test("translates a template's department", () => {
    setLanguage('ar');

    expect(formatDepartment('Surgery')).toBe('الجراحة');
});

test.each(['Burns unit', 'constructor', 'Ward 3.b: east'])('keeps the typed department %s', (department) => {
    expect(formatDepartment(department)).toBe(department);
});

test.each(['$t(common.save)', '{{code}}', '$& <b>'])('interpolates the name %s as plain text', (name) => {
    expect(t('group.invitation', { name, code: 'K7M2QX' })).toBe(`Join “${name}” on Wardiya with the code K7M2QX`);
});

test.each([new TypeError('x is undefined'), new AppError('unknownCode')])('hides the details of %s', (error) => {
    expect(formatError(error)).toBe('Something went wrong. Please try again.');
});
