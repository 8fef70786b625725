export const memorial = {};
