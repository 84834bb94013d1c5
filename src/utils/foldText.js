/** Removes the letter case, accents and apostrophes that a search ignores. */
export const foldText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
