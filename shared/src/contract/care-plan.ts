export const carePlan = {};
