import { AxiosError } from 'axios';
import { baseQuery } from '../../src/services/baseQuery';
import { createStore } from '../../src/store/createStore';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';

describe('baseQuery', () => {
  it.each([
    [100, 'offline'],
    [15_000, 'timeout'],
  ])('reports a network error after %i ms as %s', async (elapsedMs, expectedCode) => {
    const { dispatch, getState } = createStore({ deviceServices: createFakeDeviceServices() });
    const httpClient = {
      async request() {
        jest.advanceTimersByTime(elapsedMs);
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      },
    };

    const { error } = await baseQuery(
      { url: '/home' },
      { dispatch, getState, extra: { httpClient } },
    );

    expect(error.code).toBe(expectedCode);
  });
});
