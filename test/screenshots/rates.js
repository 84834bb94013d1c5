import { test } from '../browser/fixtures';

test('a jumped currency rate', async ({ app, server, t, captureScreen }) => {
  await server.setCurrencyRate('KES', '8500');
  await server.runJobs();
  const operator = await server.createOperator();
  const [rateCase] = (await operator.get('/operator/cases')).items;

  await app.openAs(operator, `/operator/cases/${rateCase.id}`);
  await app.getText(t('cases.rateJump.reported')).waitFor();
  await captureScreen('operator-case-rate-jump');
});

test('the limit on the EPT price', async ({ app, server, t, captureScreen }) => {
  await app.openAs(await server.createOperator(), '/operator');
  await app.pressButton(new RegExp(t('operator.links.eptPrice.title')));
  await app.typeText(t('markets.eptPrice.label'), '4');
  await captureScreen('operator-ept-price-limit');
});
