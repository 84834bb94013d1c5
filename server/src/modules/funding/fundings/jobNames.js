export const ADVANCE_FUNDING_JOB = 'advance_funding';
export const CHECK_FUNDING_JOB = 'check_funding';
export const RECHECK_FUNDING_JOB = 'recheck_funding';
