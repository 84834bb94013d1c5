import { makeValidator } from 'envalid';

/** Creates an envalid validator for values that match `pattern`, converted by `parse`. */
export function createPatternValidator(pattern, expectation, parse = String) {
  return makeValidator((value) => {
    // The message omits the value, which can be a secret.
    if (!pattern.test(value)) throw new Error(`Expected ${expectation}`);
    return parse(value);
  });
}

export const nonEmptyString = createPatternValidator(/\S/, 'a non-empty value');
export const positiveInteger = createPatternValidator(/^[1-9]\d*$/, 'a positive integer', Number);
