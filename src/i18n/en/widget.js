export const widget = {
    offToday: 'Off today',
    next: 'Next',
    nextHeading: 'Next · {{date}}',
    nextSummary: 'Next: {{type}}, {{date}}',
    noNextShift: 'No upcoming shifts',
    signedOut: 'Sign in in the app',
    expired: 'Open the app to update',
};
