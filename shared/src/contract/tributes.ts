export const tributes = {};
