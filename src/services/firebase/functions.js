import { httpsCallable } from 'firebase/functions';

import { AppError } from '../../domain/errors';
import { sendRequest, toAppError } from './requests';

const DEFAULT_TIMEOUT_MS = 30_000;
const TIMEOUTS_MS = { deleteAccount: 120_000 };

const ERROR_CODES = {
    'functions/deadline-exceeded': 'offline',
    'functions/unavailable': 'offline',
    'functions/unauthenticated': 'unauthenticated',
    'functions/resource-exhausted': 'tooManyRequests',
};

/** The SDK reports a failed `fetch` as functions/internal, like a crash, but with HTTP status 0 in the message. */
function isConnectionError(error) {
    return error.code === 'functions/internal' && error.message.endsWith('[0]');
}

function convertError(error) {
    if (error.details?.code) {
        return new AppError(error.details.code, error.details, { cause: error });
    }
    return isConnectionError(error) ? new AppError('offline', {}, { cause: error }) : toAppError(error, ERROR_CODES);
}

export function createFunctions(functions, network) {
    async function call(name, data = {}) {
        const callable = httpsCallable(functions, name, { timeout: TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS });
        const result = await sendRequest(network, () => callable(data), convertError);
        return result.data;
    }

    return { call };
}
