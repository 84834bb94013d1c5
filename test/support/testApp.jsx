import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { AppState } from 'react-native';
import { createApp } from '../../src/App';
import { SESSION_STORAGE_KEY } from '../../src/constants/storageKeys';
import { createHttpClient } from '../../src/services/baseQuery';
import { createFakeDeviceServices } from './fakeDeviceServices';
import {
  APP_CONFIG,
  buildHome,
  buildPage,
  buildUser,
  buildWallets,
  SERVER_CONFIG,
} from './fixtures';

const TAB_NAMES = ['Home', 'Markets', 'Vault', 'Activity'];
const FRAME_MS = 20;
const SETTLE_FRAME_COUNT = 4;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Lets pending requests resolve, and the renders and requests that follow from them. */
export async function flushUpdates() {
  for (let frame = 0; frame < SETTLE_FRAME_COUNT; frame += 1) await advanceTime(FRAME_MS);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

let isFirstScreenMounted = false;

/**
 * Makes `open` put its screen above Home, or above Welcome while signed out, in every test of the
 * calling file. Tests of Back and of Home's reloads need that, and it would only slow the others.
 */
export function mountFirstScreen() {
  beforeEach(() => {
    isFirstScreenMounted = true;
  });
  afterEach(() => {
    isFirstScreenMounted = false;
  });
}

function createNavigationState({ name, params, isSignedIn }) {
  if (!name) return undefined;
  if (TAB_NAMES.includes(name))
    return { routes: [{ name: 'Tabs', state: { routes: [{ name, params }] } }] };

  const routesBelow = isFirstScreenMounted ? [{ name: isSignedIn ? 'Tabs' : 'Welcome' }] : [];
  return { routes: [...routesBelow, { name, params }] };
}

function mockAppState(initialState) {
  const listeners = new Set();
  AppState.currentState = initialState;
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

/**
 * Prepares the whole app with a mocked API and fake device services. Add responses to `api`, then
 * call `open`. `user` overrides fields of the signed-in user; null starts signed out.
 */
export function createTestApp({ user: userOverrides = {}, balances, appState = 'active' } = {}) {
  const user = userOverrides && buildUser(userOverrides);
  const device = createFakeDeviceServices();
  const httpClient = createHttpClient(APP_CONFIG.apiUrl);
  const api = new MockAdapter(httpClient);
  const appStateListeners = mockAppState(appState);
  let isOnline = true;
  let App;

  // Fails the test, whose assertions of absence would otherwise pass on the crash screen.
  device.reportCrash.mockImplementation((error) => {
    throw error;
  });
  httpClient.interceptors.request.use((request) =>
    isOnline ? request : Promise.reject(new Error('Network Error')),
  );
  api.onGet('/health').reply(200, { status: 'ok' });
  api.onGet('/config').reply(200, SERVER_CONFIG);
  api.onGet('/home').reply(200, buildHome({ user: user ?? buildUser() }));
  api.onGet('/me').reply(200, user ?? buildUser());
  api.onGet('/alerts').reply(200, buildPage([]));
  api.onGet('/schedules').reply(200, buildPage([]));
  api.onGet('/wallets').reply(200, buildWallets(balances));
  if (user) {
    device.getDeviceLanguage.mockReturnValue(user.language);
    device.secureStorage.values.set(
      SESSION_STORAGE_KEY,
      JSON.stringify({ token: 'token-1', user }),
    );
  }

  /** Performs a cold start on the screen `name`. Calling it after `screen.unmount()` is a restart. */
  async function open(name, params) {
    App = createApp({ deviceServices: device, config: APP_CONFIG, httpClient });
    render(
      <App
        initialNavigationState={createNavigationState({ name, params, isSignedIn: Boolean(user) })}
      />,
    );
    await flushUpdates();
    // Discards the app lock's call, so that a test counts only the prompts that it causes.
    device.authenticate.mockClear();
  }

  /** Mounts the unmounted app on its existing store, as Android does for a recreated activity. */
  async function remount() {
    render(<App />);
    await flushUpdates();
  }

  async function setOnline(value) {
    isOnline = value;
    const [{ onChange }] = device.subscribeToNetwork.mock.lastCall;
    act(() => void onChange(value));
    await flushUpdates();
  }

  async function setAppState(state) {
    AppState.currentState = state;
    act(() => [...appStateListeners].forEach((listener) => listener(state)));
    await flushUpdates();
  }

  /** Lists the requests sent to `url`, each as `{ body, params, headers }`. */
  function listRequests(method, url) {
    return api.history[method]
      .filter((request) => request.url === url)
      .map(({ data, params, headers }) => ({ body: data && JSON.parse(data), params, headers }));
  }

  return { api, device, user, open, remount, setOnline, setAppState, listRequests };
}
