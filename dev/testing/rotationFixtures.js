import { buildRotationBlocks, getTemplateBlocks } from '../../src/domain/rotationTemplates';
import { sortRotationBlocks } from '../../src/domain/rotations';
import { buildRotationBlock } from './factories';

/** The Kasr Aini template as saved records, from the factory profile's start date. */
export function buildTemplateBlocks() {
    return buildRotationBlocks(getTemplateBlocks('kasrAini'), '2027-03-01').map(buildRotationBlock);
}

/** Returns the backend's blocks by start date. `app` is the result of `renderApp`. */
export function listSyncedBlocks(app) {
    return sortRotationBlocks(app.listSyncedRecords('rotationBlocks'));
}
