// Run with tsx, which loads the extensionless ES modules of src/domain/.
import { closeAdminApp, createUser, writeDocuments } from '../emulators/admin';
import { buildSeedData } from './buildSeedData';

async function seedEmulators() {
    const { users, documents } = buildSeedData(new Date());
    await Promise.all(users.map(createUser));
    await writeDocuments(documents);
    await closeAdminApp();
}

seedEmulators();
