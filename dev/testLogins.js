// Accounts that the seed creates on the emulators.
const PASSWORD = 'wardiya-dev';

const TEST_LOGINS = {
    intern: { id: 'seed-salma', email: 'salma@example.com', password: PASSWORD, description: 'Owns a group' },
    colleague: { id: 'seed-omar', email: 'omar@example.com', password: PASSWORD, description: 'Member of that group' },
    newUser: { id: 'seed-new', email: 'new@example.com', password: PASSWORD, description: 'Opens onboarding' },
};

module.exports = { TEST_LOGINS };
