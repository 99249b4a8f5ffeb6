export const cartPresenters = {};
