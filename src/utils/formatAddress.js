export const formatAddress = ({ line1, suburb, state, postcode }) =>
  `${line1}, ${suburb} ${state} ${postcode}`;
