import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';

const COMPLAINT =
  'I waited on the phone for 40 minutes about my transfer, and no one called me back.';
const REPLY =
  "I'm sorry about the wait. I've checked with the provider, and your transfer was paid this morning.";

test('support and about', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  await app.openAs(user, '/support?reference=BOAB-7K2M-Q9XW');
  await app.pressButton(t('support.faq.cost.question'));
  await captureScreen('support-help-filled');

  await app.typeText(t('support.search.label'), 'minimum');
  await captureScreen('support-help-search');

  await app.typeText(t('support.search.label'), 'zzz');
  await captureScreen('support-help-search-empty');

  await app.pressButton(t('support.about.title'));
  await captureScreen('support-about-filled');

  await app.failRequests('/config');
  await app.openAs(user, '/support');
  await app.pressButton(t('support.faq.cost.question'));
  await captureScreen('support-help-error');
});

test('support while locked', async ({ app, page, server, t, captureScreen }) => {
  await app.openAs(await server.createUser());
  await page.reload();
  await app.pressButton('Cancel');
  await app.pressButton(t('common.support'));
  await captureScreen('support-help-locked');
});

test('cases', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  await app.openAs(user, '/cases');
  await app.getText(t('help.cases.emptyTitle')).waitFor();
  await captureScreen('support-cases-empty');

  await app.pressButton(t('help.form.complaint.title'));
  await app.typeText(t('help.form.complaint.label'), COMPLAINT);
  await captureScreen('support-complaint-filled');

  await app.pressButton(t('help.form.complaint.submit'));
  await app.getText(t('help.received.complaint')).waitFor();
  await captureScreen('support-case-received');

  const [{ id }] = (await user.get('/cases')).items;
  const operator = await server.createOperator();
  await operator.post(`/operator/cases/${id}/replies`, { text: REPLY });
  await app.openAs(operator, `/operator/cases/${id}`);
  await app.getText(REPLY).waitFor();
  await captureScreen('operator-case-complaint');

  await app.openAs(user, '/cases');
  await app.getText(t('help.statuses.answered')).waitFor();
  await captureScreen('support-cases-filled');

  await app.getText(t('help.statuses.answered')).click();
  await app.getText(REPLY).waitFor();
  await captureScreen('support-case-answered');
});

test('problem report', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  const { id } = await user.post('/fundings', { amountAud: '200' });
  await app.openAs(user, `/fundings/${id}`);
  await app.getText(t('help.form.problem_report.title')).click();
  await app.pressButton(t('help.form.problem_report.submit'));
  await captureScreen('support-report-invalid');
});

for (const [name, path, apiPath] of [
  ['support-about', '/about', '/config'],
  ['support-cases', '/cases', '/cases'],
]) {
  test(`${name} without data`, async ({ app, server, t, captureScreen }) => {
    const user = await server.createUser();
    await captureQueryStates({ app, t, captureScreen }, { user, name, path, apiPath });
  });
}
