import { findOwnName, getNameKey, listSimilarNames, splitNames } from '../names';

test.each([
    ['Mona Adel', ' MONA  adel'],
    ['Mona Adel', 'Dr. Mona Adel'],
    ['منى عادل', 'د/ مني عادل'],
    ['آية أحمد', 'الدكتورة ايه احمد'],
    ['عبد الله', 'عبدالله'],
    ['مُحَمَّد', 'محـمد'],
])('gives "%s" and "%s" the same key', (name, otherName) => {
    expect(getNameKey(otherName)).toBe(getNameKey(name));
});

test('does not take the start of a name for a title', () => {
    expect([getNameKey('Drew'), getNameKey('دينا')]).toEqual(['drew', 'دينا']);
});

test('splits a cell at separators but not inside a name or a title', () => {
    expect(splitNames('د/ وليد عمر و هدى / Nour El-Din, Ali')).toEqual(['وليد عمر', 'هدى', 'Nour El-Din', 'Ali']);
});

test('splits a cell before each title', () => {
    expect(splitNames('د. منى د. علي Dr Hoda')).toEqual(['منى', 'علي', 'Hoda']);
});

test('lists a cell as similar to the first name that follows its attached Arabic "and"', () => {
    expect(listSimilarNames(['منى وعلي'], 'علي')).toEqual(['منى وعلي']);
});

test('does not take a day-off label for a name', () => {
    expect(splitNames('off')).toEqual([]);
});

test('findOwnName prefers the earlier candidate', () => {
    expect(findOwnName(['Mona Adel', 'منى عادل'], [undefined, 'مني عادل', 'mona adel'])).toBe('منى عادل');
});

test('findOwnName does not accept a partial match', () => {
    expect(findOwnName(['Mona Adel Samir'], ['Mona Adel'])).toBeNull();
});

test('lists shortened and extended spellings as similar', () => {
    const names = ['Mona Adel', 'Mona', 'Mona A.', 'Mona Adel (ER)', 'Adel', 'Mona Samir'];

    expect(listSimilarNames(names, 'Mona Adel')).toEqual(['Mona', 'Mona A.', 'Mona Adel (ER)']);
});

test('lists two names joined by an attached Arabic "and" as similar', () => {
    expect(listSimilarNames(['علي نبيل ومنى عادل'], 'منى عادل')).toEqual(['علي نبيل ومنى عادل']);
});
