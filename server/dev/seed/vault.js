export const vaultSteps = [];
