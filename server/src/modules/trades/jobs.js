export const tradeJobs = [];
