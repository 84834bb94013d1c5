import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

const SAMPLE_LEGAL_CONFIG = {
  austracRegistrationNumber: 'IND000000000-001',
  custodianName: 'Example Custody Pty Ltd',
  insuranceStatement: 'Assets in custody are insured against theft by Example Insurance Ltd.',
};

test('support and about', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  await app.openAs(user, '/support');
  await app.pressButton(t('support.faq.cost.question'));
  await captureScreen('support-help-filled');

  await app.typeText(t('support.search.label'), 'minimum');
  await captureScreen('support-help-search');

  await app.typeText(t('support.search.label'), 'zzz');
  await captureScreen('support-help-search-empty');

  await app.pressButton(t('support.about.title'));
  await captureScreen('support-about-empty');

  await app.replaceResponse('/config', {
    ...(await user.get('/config')),
    legal: SAMPLE_LEGAL_CONFIG,
  });
  await app.openAs(user, '/support?reference=BOAB-7K2M-Q9XW');
  await app.getText(t('support.topics.sending')).waitFor();
  await captureScreen('support-help-transfer');

  await app.pressButton(t('support.about.title'));
  await captureScreen('support-about-filled');
});

for (const [name, path] of [
  ['support-help', '/support'],
  ['support-about', '/about'],
]) {
  test(`${name} without data`, async ({ app, server, t, captureScreen }) => {
    const user = await server.createUser();
    await captureQueryStates({ app, t, captureScreen }, { user, name, path, apiPath: '/config' });
  });
}
