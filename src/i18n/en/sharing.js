export const sharing = {
    export: 'Export',
    title: 'Export {{month}}',
    notesExcluded: 'Your notes are never included.',
    nothingToExport: 'Nothing to export in {{month}}',
    formats: {
        pdf: { title: 'Attendance record (PDF)', subtitle: 'Shifts, clock-ins and vacation, to print' },
        calendar: { title: 'Calendar file (.ics)', subtitle: 'Shifts and vacation, for a calendar' },
        text: { title: 'Text for a chat', subtitle: 'Your shifts, one on each line' },
    },
    chatHeading: '{{name}}: shifts in {{month}}',
    shiftNames: { day: 'Day shift', night: 'Night shift', dayWork: 'Day work' },
    report: {
        title: 'Attendance record',
        selfRecorded: 'Self-recorded',
        hours: 'Hours',
        clockIns: 'Clock-ins',
        vacationDays: 'Vacation days',
        shift: 'Shift',
        disclaimer:
            'The intern recorded these times in Wardiya. They do not come from the hospital’s fingerprint system.',
        legend: '“Edited” marks a time that was entered or changed by hand. Other times come from the phone’s clock. A clock-in that ends an overnight shift counts towards the date on which that shift started.',
        createdAt: 'Created on {{date}} at {{time}}.',
    },
};
