import { parseCodeInput } from '../codes';

test.each([
    ['converts Arabic-Indic digits', '٤٨١٩٠٢', '', '481902'],
    ['drops the text around a pasted code', 'Code: 481 902', '', '481902'],
    ['appends a typed digit', '4819', '481', '4819'],
    ['removes a deleted digit', '48', '481', '48'],
    ['ignores a seventh digit', '4819027', '481902', '481902'],
    ['replaces a partial code with a pasted one', '12481902', '12', '481902'],
    ['replaces a complete code with a pasted one', '111111481902', '111111', '481902'],
])('%s in a numeric code', (_, text, previousCode, expectedCode) => {
    expect(parseCodeInput(text, { previousCode, isNumeric: true })).toBe(expectedCode);
});

test('capitalizes an alphanumeric code and drops its spaces', () => {
    expect(parseCodeInput(' k7m ٤qx ', { previousCode: '', isNumeric: false })).toBe('K7M4QX');
});
