export const payoutJobs = [];
