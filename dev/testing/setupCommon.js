import { format } from 'node:util';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270301 });

let consoleErrors = [];

beforeEach(() => {
    consoleErrors = [];
    jest.spyOn(console, 'error').mockImplementation((...values) => consoleErrors.push(format(...values)));
});

afterEach(() => {
    if (consoleErrors.length > 0) {
        throw new Error(`console.error was called ${consoleErrors.length} time(s):\n${consoleErrors[0]}`);
    }
});
