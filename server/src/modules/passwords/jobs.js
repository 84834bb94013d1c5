export const passwordJobs = [];
