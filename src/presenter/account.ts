export const accountPresenters = {};
