export const listsPresenters = {};
