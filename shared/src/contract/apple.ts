export const apple = {};
