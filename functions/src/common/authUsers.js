/** Resolves to `undefined` when the Auth operation fails because its user does not exist. */
async function ignoreMissingUser(authOperation) {
    try {
        return await authOperation;
    } catch (error) {
        if (error.code === 'auth/user-not-found') {
            return undefined;
        }
        throw error;
    }
}

module.exports = { ignoreMissingUser };
