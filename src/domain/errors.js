/** An expected failure. `code` selects the user's message and `details` holds the values that the message names. */
export class AppError extends Error {
    constructor(code, details = {}, options = undefined) {
        super(`Operation failed with code ${code}`, options);
        this.name = 'AppError';
        this.code = code;
        this.details = details;
    }
}
