export const marketSteps = [];
