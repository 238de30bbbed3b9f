import { t } from '../i18n';
import { useUserState } from './useUserStore';

/** Returns the refusal message while the server refuses any of `recordIds`, or else `null`. */
export function useSyncErrorText(recordIds) {
    const isRefused = useUserState((state) => recordIds.some((recordId) => state.syncErrors[recordId]));
    return isRefused ? t('errors.syncRefused') : null;
}
