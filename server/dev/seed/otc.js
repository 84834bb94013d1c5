export const otcSteps = [];
