// reviewService.js decides a verification, and closes its case.
export const kycCaseTypes = { verification: { queue: 'kyc' } };
