export const account = {
    signedInAs: 'Signed in as {{email}}',
    signOut: {
        action: 'Sign out',
        title: 'Sign out?',
        message: 'Your records stay in your account. Reminders and the widget stop on this phone.',
        pendingMessage_one:
            '{{count}} change has not synced yet. It stays on this phone and will sync when you sign in here again.',
        pendingMessage_other:
            '{{count}} changes have not synced yet. They stay on this phone and will sync when you sign in here again.',
    },
    deletion: {
        title: 'Delete account',
        message: 'This removes {{email}} and everything in it, from the server and from your phones.',
        listTitle: 'What is deleted',
        items: {
            profile: 'Profile and sign-in',
            shifts: 'Shifts and their notes',
            clockIns: 'Clock-ins',
            vacationDays: 'Vacation days',
            rotationBlocks: 'Rotations',
            group: 'Group membership',
        },
        groupOutcomes: {
            left: 'You leave {{group}}.',
            transferred: '{{group}} passes to {{owner}}.',
            deleted: '{{group}} is deleted, as you are its only member.',
        },
        offline: 'Deleting your account needs a connection.',
        submit: 'Delete my account',
        inProgress: 'Deleting your account',
        confirmTitle: 'Delete your account for good?',
        confirmMessage: 'Your shifts, clock-ins, vacation days and rotations go with it. This cannot be undone.',
        confirm: 'Delete for good',
        cancel: 'Keep my account',
    },
    privacy: {
        title: 'Privacy',
        headline: 'Colleagues never see your notes',
        summary: 'No ads, no tracking, and no reports to your hospital.',
        stored: {
            title: 'What is stored',
            text: 'Your e-mail, name, programme, start date and settings, with your shifts, notes, clock-ins, vacation days and rotations. A clock-in is only a time: no fingerprint or location is read.',
        },
        location: {
            title: 'Where it is kept',
            text: 'On this phone, and in your account on Google Firebase so that it reaches your other phones. Your account also holds each phone’s notification token.',
        },
        group: {
            title: 'What your group sees',
            text: 'Your name, when you joined, and the date, type, times and department of your shifts. Anyone with the invite code can join. When you leave, they stop seeing your shifts.',
        },
        private: {
            title: 'What no colleague sees',
            text: 'Your e-mail, notes, clock-ins, vacation days and rotation list. They are not end-to-end encrypted, so the people who run Wardiya’s server can access them.',
        },
        codes: {
            title: 'Sign-in codes',
            text: 'A code reaches you through our mail provider and lasts 10 minutes. To limit misuse we count requests for up to two days, under a scrambled form of your e-mail and IP address.',
        },
        deletion: {
            title: 'When you delete something',
            text: 'A deleted record loses its note and stays marked as deleted, so that your other phones remove it too. Deleting your account in Settings erases all your records. Only its random ID and the time of deletion remain.',
        },
    },
};
