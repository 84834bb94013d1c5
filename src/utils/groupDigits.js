/** Splits a numeric code into groups of four digits for reading. Other codes are unchanged. */
export function groupDigits(code) {
  return /^\d+$/.test(code) ? code.replace(/\d{4}(?=\d)/g, '$& ') : code;
}
