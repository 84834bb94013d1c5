export const fundingJobs = [];
