import { readFileSync } from 'node:fs';
import path from 'node:path';

const PRODUCTION_LOOKUP_LIMIT = 10;

// The emulator allows 20 lookups, so it cannot show this limit. Rules have no loops and a repeated lookup of one
// document is cached, so the number of lookups in the whole file bounds the number in any one operation.
test('the rules stay within the production limit of document lookups', () => {
    const rules = readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8');

    const lookups = rules.match(/\b(get|getAfter|exists|existsAfter)\(/g);

    expect(lookups.length).toBeLessThanOrEqual(PRODUCTION_LOOKUP_LIMIT);
});
