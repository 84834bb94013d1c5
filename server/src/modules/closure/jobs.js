export const closureJobs = [];
