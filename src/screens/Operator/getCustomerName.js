/** An account has no legal name until its owner submits a verification. */
export const getCustomerName = ({ legalName, handle }) => legalName ?? handle;
