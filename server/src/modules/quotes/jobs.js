export const quoteJobs = [];
