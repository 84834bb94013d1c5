export const COMPLAINT_DUE_DAYS = 30;
export const MAXIMUM_OPEN_CASE_COUNT = 10;
export const MAXIMUM_CUSTOMER_MESSAGE_COUNT = 50;

/** The only case types that a customer can read and write to. Staff open a recall. */
export const CUSTOMER_CASE_TYPES = ['problem_report', 'complaint', 'recall'];
