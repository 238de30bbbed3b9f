export const reminders = {
    channels: { shifts: 'Shift reminders', clockIns: 'Clock-in reminders' },
    notification: {
        shiftTitle: { day: 'Day shift in {{lead}}', night: 'Night shift in {{lead}}', dayWork: 'Day work in {{lead}}' },
        leads: { 30: '30 minutes', 60: '1 hour', 120: '2 hours', 720: '12 hours' },
        clockInTitle: { morning: 'Log your morning clock-in', evening: 'Log your evening clock-in' },
        shiftStart: '{{type}} starts at {{time}}',
        shiftEnd: '{{type}} ends at {{time}}',
    },
    offer: {
        title: 'Get a reminder before each shift?',
        message: 'Wardiya sends only the reminders that you set. Your phone will ask you next.',
        accept: 'Turn on reminders',
        decline: 'Not now',
    },
    offNotice: 'Reminders off — enable in Settings',
    openSettings: 'Open phone settings',
    settings: {
        notifications: 'Notifications',
        permissions: { granted: 'Allowed', denied: 'Off', undetermined: 'Not set up' },
        exactAlarms: 'On-time reminders',
        exactAlarmsHint: 'Allow “Alarms & reminders”, or they can be an hour late',
        defaultReminder: 'Default reminder',
        defaultReminderHint: 'For the shifts that you add from now on.',
        leads: { off: 'Off', 30: '30 min before', 60: '1 h before', 120: '2 h before', 720: '12 h before' },
        clockIns: 'Clock-in reminders',
        clockInsHint: 'When a shift starts and ends',
    },
};
