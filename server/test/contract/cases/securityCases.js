import { generateAuthenticatorCode } from '../../support/authenticator.js';
import {
  enableSecondFactor,
  REAUTHENTICATION,
  receiveConfirmationCode,
  startSetup,
} from '../../support/security.js';

const createUser = (server) => server.createApprovedUser({ isEmailConfirmed: false });

async function buildCodeInput(user, server) {
  const [code] = (await enableSecondFactor(server, user)).recoveryCodes;
  return { body: { ...REAUTHENTICATION, code } };
}

export const securityCases = [
  { name: 'GET /me/sessions' },
  { name: 'DELETE /me/sessions' },
  {
    name: 'PUT /me/email',
    buildInput: ({ email }) => ({ body: { ...REAUTHENTICATION, email: `new-${email}` } }),
  },
  { name: 'GET /me/email' },
  { name: 'POST /me/email/codes', createUser },
  {
    name: 'POST /me/email/confirm',
    createUser,
    async buildInput(user, server) {
      await user.post('/me/email/codes').expect(204);
      return { body: { code: await receiveConfirmationCode(server, user.email) } };
    },
  },
  { name: 'GET /me/second-factor' },
  { name: 'POST /me/second-factor/setup', buildInput: () => ({ body: REAUTHENTICATION }) },
  {
    name: 'POST /me/second-factor/enable',
    async buildInput(user, { clock }) {
      const { secret } = await startSetup(user);
      return { body: { code: generateAuthenticatorCode(secret, clock.now()) } };
    },
  },
  { name: 'POST /me/second-factor/disable', buildInput: buildCodeInput },
  { name: 'POST /me/second-factor/verify', buildInput: buildCodeInput },
  { name: 'POST /me/recovery-codes', buildInput: buildCodeInput },
];
