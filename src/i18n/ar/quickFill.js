export const quickFill = {};
