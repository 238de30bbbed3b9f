/** Returns the `saveRecords` changes that turn `savedBlocks` into `blocks`. */
export function toRotationChanges(savedBlocks, blocks) {
    const keptIds = new Set(blocks.map((block) => block.id));
    const tombstones = savedBlocks.filter(({ id }) => !keptIds.has(id)).map((block) => ({ ...block, deleted: true }));
    return [...tombstones, ...blocks].map((record) => ({ collection: 'rotationBlocks', record }));
}

/** `editBlocks` receives the saved blocks and returns the new list. Only the blocks that differ are written. */
export function updateRotationBlocks(userStore, editBlocks) {
    return userStore.saveRecords(({ rotationBlocks }) => toRotationChanges(rotationBlocks, editBlocks(rotationBlocks)));
}
