export const finderSettings = {};
