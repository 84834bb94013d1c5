export const vaultJobs = [];
