import { readFileSync } from 'node:fs';
import { PASSWORD_LENGTH } from '../../src/components/forms/PasswordField';

it('checks the same password length as the API contract', () => {
  const { minimum, maximum } = PASSWORD_LENGTH;

  expect(readFileSync('server/openapi/common.yaml', 'utf8')).toContain(
    `NewPassword: { type: string, minLength: ${minimum}, maxLength: ${maximum} }`,
  );
});
