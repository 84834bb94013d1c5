import { SESSION_STORAGE_KEY } from '../../src/constants/storageKeys';

const buildErrorResponse = ({ status = 500, code = 'internal_error' } = {}) => ({
  status,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code, message: '', params: {} },
});

/** Drives the app in `page`. Its locators ignore the screens under the focused one. */
export async function createAppDriver({ page, apiUrl }) {
  const apiPort = new URL(apiUrl).port;
  await page.addInitScript((port) => (window.BOAB_API_PORT = port), apiPort);
  // React creates a debugger task for each element if it can, which slows every render.
  await page.addInitScript(() => delete console.createTask);
  // Disconnects Metro's sockets, so that a saved file cannot reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});

  const getControl = (role, name) => page.getByRole(role, { name, exact: true });
  const getField = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  const authenticate = () => getControl('button', 'Authenticate').click();
  const interceptPath = (path, handler) =>
    page.route((url) => url.port === apiPort && url.pathname === path, handler);

  /** Performs a cold start with the session of `user`, at the deep link `path`, and unlocks. */
  async function openAs(user, path = '/') {
    await page.goto('/status');
    await page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [SESSION_STORAGE_KEY, JSON.stringify(user.session)],
    );
    await page.goto(path);
    await authenticate();
  }

  return {
    openAs,
    authenticate,
    getControl,
    getField,
    getButton: (name) => getControl('button', name),
    getText: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({ visible: true }),
    pressButton: (name) => getControl('button', name).click(),
    selectTab: (name) => getControl('tab', name).click(),
    selectOption: (name) => getControl('radio', name).click(),
    typeText: (label, text) => getField(label).fill(text),
    setOnline: (isOnline) => page.context().setOffline(!isOnline),
    /** Sends no response to requests to the API `path`. */
    suspendRequests: (path) => interceptPath(path, () => {}),
    failRequests: (path, error) =>
      interceptPath(path, (route) => route.fulfill(buildErrorResponse(error))),
    replaceResponse: (path, json) => interceptPath(path, (route) => route.fulfill({ json })),
    restoreRequests: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
  };
}
