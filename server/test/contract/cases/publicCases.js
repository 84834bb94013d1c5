import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { createPasswordClient, NEW_PASSWORD } from '../../support/passwords.js';
import { enableSecondFactor, getChallenge, PHONE } from '../../support/security.js';
import { sendTransfer } from '../../support/transfers.js';

/** The only operations that need no session. */
export const publicCases = [
  { name: 'GET /health' },
  { name: 'GET /ready' },
  { name: 'GET /config' },
  { name: 'GET /corridors' },
  { name: 'GET /estimates', buildInput: () => ({ query: { countryCode: 'KE', sendAud: '100' } }) },
  { name: 'GET /checkout-return' },
  { name: 'GET /account-deletion' },
  {
    name: 'GET /track/{token}',
    async buildInput(user) {
      const { trackingUrl } = await sendTransfer(user, { sendAud: '100' });
      return { path: { token: trackingUrl.split('/').at(-1) } };
    },
  },
  {
    name: 'POST /auth/signup',
    buildInput: (user) => ({
      body: { email: `new-${user.email}`, password: NEW_PASSWORD, device: PHONE },
    }),
  },
  {
    name: 'POST /auth/login',
    buildInput: ({ email }) => ({ body: { email, password: TEST_PASSWORD, device: PHONE } }),
  },
  {
    name: 'POST /auth/login/second-factor',
    async buildInput(user, server) {
      const [code] = (await enableSecondFactor(server, user)).recoveryCodes;
      return { body: { challenge: await getChallenge(server, user), code, device: PHONE } };
    },
  },
  {
    name: 'POST /auth/password-resets',
    buildInput: ({ email }) => ({ body: { email, device: PHONE } }),
  },
  {
    name: 'POST /auth/password-resets/confirm',
    async buildInput({ email }, server) {
      const code = await createPasswordClient(server).requestCode(email);
      return { body: { email, code, newPassword: NEW_PASSWORD, device: PHONE } };
    },
  },
];
