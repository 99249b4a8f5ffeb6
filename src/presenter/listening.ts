export const listeningPresenters = {};
