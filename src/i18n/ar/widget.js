export const widget = {
    offToday: 'راحة اليوم',
    next: 'التالية',
    nextHeading: 'التالية · {{date}}',
    nextSummary: 'التالية: {{type}}، {{date}}',
    noNextShift: 'لا ورديات قادمة',
    signedOut: 'سجّل الدخول من التطبيق',
    expired: 'افتح التطبيق للتحديث',
};
