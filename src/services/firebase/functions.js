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

export function createFunctions(functions, network) {
    function convertError(error) {
        if (error.details?.code) {
            return new AppError(error.details.code, error.details, { cause: error });
        }
        // The SDK reports a lost connection as functions/internal, like a crash of the function.
        return network.isOnline() ? toAppError(error, ERROR_CODES) : new AppError('offline', {}, { cause: error });
    }

    async function call(name, data = {}) {
        const callable = httpsCallable(functions, name, { timeout: TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS });
        const result = await sendRequest(network, () => callable(data), convertError);
        return result.data;
    }

    return { call };
}
