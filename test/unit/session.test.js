import MockAdapter from 'axios-mock-adapter';
import { selectToken, sessionStarted } from '../../src/features/sessionSlice';
import { signOut } from '../../src/services/signOut';
import { createHttpClient } from '../../src/services/baseQuery';
import { submitMoneyAction } from '../../src/services/moneyActions';
import { usersApi } from '../../src/services/usersApi';
import { createStore } from '../../src/store/createStore';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';
import { APP_CONFIG, buildApiError, buildUser } from '../support/fixtures';

const FIRST_SESSION = { token: 'first-token', user: buildUser() };
const SECOND_SESSION = {
  token: 'second-token',
  user: buildUser({
    id: 'user-2',
    email: 'kofi@boab.test',
    handle: 'kofi',
    legalName: 'Kofi Boateng',
  }),
};

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createSignedInStore() {
  const deviceServices = createFakeDeviceServices();
  const httpClient = createHttpClient(APP_CONFIG.apiUrl);
  const api = new MockAdapter(httpClient);
  const store = createStore({ httpClient, deviceServices });
  store.dispatch(sessionStarted(FIRST_SESSION));
  return { api, store, deviceServices };
}

/** Dispatches `thunk`, switches user, and only then responds to its request with `response`. */
async function switchUserDuringRequest(thunk, response) {
  const { api, store, deviceServices } = createSignedInStore();
  let sendResponse;
  api.onPost('/auth/logout').reply(204);
  api.onAny().reply(() => new Promise((resolve) => (sendResponse = resolve)));
  store.dispatch(thunk);
  await flushPromises();

  await store.dispatch(signOut());
  store.dispatch(sessionStarted(SECOND_SESSION));
  sendResponse(response);
  await flushPromises();
  return {
    state: store.getState(),
    storedValues: [...deviceServices.secureStorage.values.values()],
  };
}

describe('signing out with a request in flight, before another user signs in', () => {
  it('leaves nothing of the first user in the state', async () => {
    const { state } = await switchUserDuringRequest(usersApi.endpoints.getMe.initiate(), [
      200,
      FIRST_SESSION.user,
    ]);

    expect(JSON.stringify(state)).not.toMatch(/amina|first-token/i);
  });

  it('leaves nothing of the first user in secure storage', async () => {
    const transferRequest = { kind: 'transfer', url: '/transfers', data: { quoteId: 'quote-1' } };

    const { storedValues } = await switchUserDuringRequest(
      submitMoneyAction(transferRequest),
      [504],
    );

    expect(storedValues).toEqual([JSON.stringify(SECOND_SESSION)]);
  });

  it('keeps the second session when the first request gets a 401', async () => {
    const { state } = await switchUserDuringRequest(usersApi.endpoints.getMe.initiate(), [
      401,
      buildApiError('unauthenticated'),
    ]);

    expect(selectToken(state)).toBe(SECOND_SESSION.token);
  });
});

describe('signOut', () => {
  it('revokes the token on the server', async () => {
    const { api, store } = createSignedInStore();
    api.onPost('/auth/logout').reply(204);

    await store.dispatch(signOut());

    expect(api.history.post[0].headers.Authorization).toBe('Bearer first-token');
  });

  it('ends the session while offline', async () => {
    const { api, store } = createSignedInStore();
    api.onPost('/auth/logout').networkError();

    await store.dispatch(signOut());

    expect(selectToken(store.getState())).toBeNull();
  });

  it('deletes shared receipts and statements', async () => {
    const { store, deviceServices } = createSignedInStore();

    await store.dispatch(signOut());
    await flushPromises();

    expect(deviceServices.deleteSharedFiles).toHaveBeenCalled();
  });
});
