export const funeral = {};
