import { findLatestCode, listEmailsTo } from './emails.js';

export const NEW_PASSWORD = 'a brand new passphrase';
/** Has fewer digits than a real code, so it can never match one. */
export const INCORRECT_CODE = '0000';

/** Returns the password requests of `testServer`, as a signed-out client sends them. */
export function createPasswordClient({ anonymousClient, gateways, runJobs }) {
  const requestReset = (email) => anonymousClient.post('/auth/password-resets', { email });
  const listEmails = (email) => listEmailsTo(gateways, email);

  return {
    requestReset,
    listEmails,
    async requestCode(email) {
      await requestReset(email).expect(204);
      await runJobs();
      return findLatestCode(listEmails(email), /\d{8}/);
    },
    confirmReset: (email, code, newPassword = NEW_PASSWORD) =>
      anonymousClient.post('/auth/password-resets/confirm', { email, code, newPassword }),
    logIn: (email, password) => anonymousClient.post('/auth/login', { email, password }),
  };
}
