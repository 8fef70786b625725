export const screeningSettings = {};
