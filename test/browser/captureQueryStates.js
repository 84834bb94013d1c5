/** Captures the screen at the deep link `path` while `apiPath` is loading, failing and unreachable. */
export async function captureQueryStates({ app, t, captureScreen }, { user, name, path, apiPath }) {
  await app.suspendRequests(apiPath);
  await app.openAs(user, path);
  await captureScreen(`${name}-loading`);

  await app.failRequests(apiPath);
  await app.openAs(user, path);
  await app.getText(t('common.loadFailed')).waitFor();
  await captureScreen(`${name}-error`);

  await app.restoreRequests();
  await app.setOnline(false);
  await app.pressButton(t('common.retry'));
  await app.getText(t('common.noConnection')).waitFor();
  await captureScreen(`${name}-offline`);
  await app.setOnline(true);
}
