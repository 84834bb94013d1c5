const splitName = (name) => name.trim().split(/\s+/);

export const getFirstName = (name) => splitName(name)[0];

export function getInitials(name) {
  const [firstWord, ...otherWords] = splitName(name);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
