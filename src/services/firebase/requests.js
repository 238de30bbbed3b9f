import { AppError } from '../../domain/errors';

/** Returns `error` as an `AppError`. `codesBySdkCode` maps the SDK's error codes to the app's. */
export function toAppError(error, codesBySdkCode) {
    if (error instanceof AppError) {
        return error;
    }
    return new AppError(codesBySdkCode[error.code] ?? 'unexpected', {}, { cause: error });
}

/** Runs `request`, failing at once without a network. `convertError` returns the `AppError` for a rejection. */
export async function sendRequest(network, request, convertError) {
    if (!network.isOnline()) {
        throw new AppError('offline');
    }
    try {
        return await request();
    } catch (error) {
        throw convertError(error);
    }
}
