export function useReminderOffer() {
    return async () => {};
}
