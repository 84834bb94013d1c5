import { expect, it } from 'vitest';
import { queryRows, sql } from '../../src/db/sql.js';
import { NEW_PASSWORD } from '../support/passwords.js';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient, context } = await startTestServer();

it('records the version of the terms at sign-up', async () => {
  const credentials = { email: 'terms@example.com', password: NEW_PASSWORD };

  const { body } = await anonymousClient.post('/auth/signup', credentials).expect(201);

  expect(
    await queryRows(
      context,
      sql`SELECT version FROM terms_acceptances WHERE user_id = ${body.user.id}`,
    ),
  ).toEqual([{ version: context.config.legal.termsVersion }]);
});

it.each([
  ['/account-deletion', 'en-AU', 'Delete your Boab account'],
  ['/account-deletion', 'fr-SN', 'Supprimer votre compte Boab'],
  ['/account-deletion?language=fr', 'en-AU', 'Supprimer votre compte Boab'],
])('serves %s to a browser in %s', async (path, language, expectedTitle) => {
  const { text } = await anonymousClient.get(path).set('Accept-Language', language).expect(200);

  expect(text).toContain(`<h1>${expectedTitle}</h1>`);
  expect(text).toContain(`mailto:${context.config.supportEmail}`);
});

it.each([
  ['privacyPolicyUrl', 'Privacy policy'],
  ['termsUrl', 'Terms of use'],
])('serves a marked sample at the dev %s', async (urlKey, expectedTitle) => {
  const { legal } = (await anonymousClient.get('/config').expect(200)).body;

  const { text } = await anonymousClient.get(new URL(legal[urlKey]).pathname).expect(200);

  expect(text).toContain(`<h1>${expectedTitle}</h1>`);
  expect(text).toContain('This is a sample');
});
