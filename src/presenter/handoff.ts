export const handoffPresenters = {};
