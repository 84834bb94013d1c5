export const formatLocality = ({ suburb, state, postcode }) => `${suburb} ${state} ${postcode}`;

export const formatAddress = (address) => `${address.line1}, ${formatLocality(address)}`;
