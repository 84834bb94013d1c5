/** Returns what one user may see of another. */
export function formatPayee({ handle, legalName }) {
  return { handle, name: abbreviateName(legalName) };
}

/** Returns the first name and last initial of `legalName`. A single name stays whole. */
function abbreviateName(legalName) {
  const [firstName, ...otherNames] = legalName.split(' ');
  const initial = otherNames.at(-1)?.match(/\p{L}/u)?.[0];
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}
