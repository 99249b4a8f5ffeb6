export const commandPresenters = {};
