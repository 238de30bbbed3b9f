export const reminders = {
    channels: { shifts: 'Shift reminders', clockIns: 'Clock-in reminders' },
    notification: {
        shiftTitle: { day: 'Day shift in {{lead}}', night: 'Night shift in {{lead}}', dayWork: 'Day work in {{lead}}' },
        leads: { 30: '30 minutes', 60: '1 hour', 120: '2 hours', 720: '12 hours' },
        clockInTitle: { morning: 'Log your morning clock-in', evening: 'Log your evening clock-in' },
        shiftStart: '{{type}} starts at {{time}}',
        shiftEnd: '{{type}} ends at {{time}}',
    },
};
