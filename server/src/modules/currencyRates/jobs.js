export const currencyRateJobs = [];
