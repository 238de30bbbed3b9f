import { AppError } from '../../src/domain/errors';

/** Stands in for src/services/sharing.js. Each call appends `[methodName, argument]` to `calls`. */
export function createFakeSharing() {
    const calls = [];
    let isFailing = false;

    function createMethod(methodName) {
        return async (argument) => {
            if (isFailing) {
                throw new AppError('shareFailed');
            }
            calls.push([methodName, argument]);
        };
    }

    return {
        deleteExports: createMethod('deleteExports'),
        shareText: createMethod('shareText'),
        shareCalendar: createMethod('shareCalendar'),
        sharePdf: createMethod('sharePdf'),

        // The rest is for tests.
        calls,
        setFailing(value) {
            isFailing = value;
        },
    };
}
