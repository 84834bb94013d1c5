export const otcJobs = [];
