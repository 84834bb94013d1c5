import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, REHYDRATE } from 'redux-persist';
import { appLockSlice } from '../features/appLockSlice';
import { configCacheSlice } from '../features/configCacheSlice';
import { estimateSlice } from '../features/estimateSlice';
import { consoleLockSlice } from '../features/consoleLockSlice';
import { moneyActionSlice } from '../features/moneyActionSlice';
import { networkSlice } from '../features/networkSlice';
import { preferencesSlice } from '../features/preferencesSlice';
import { priceCacheSlice } from '../features/priceCacheSlice';
import { sessionSlice } from '../features/sessionSlice';
import { sheetQueueSlice } from '../features/sheetQueueSlice';
import { submissionsSlice } from '../features/submissionsSlice';
import { api } from '../services/api';
import { createSessionMiddleware } from './createSessionMiddleware';

const rootReducer = combineSlices(
  api,
  appLockSlice,
  configCacheSlice,
  consoleLockSlice,
  estimateSlice,
  moneyActionSlice,
  networkSlice,
  preferencesSlice,
  priceCacheSlice,
  sessionSlice,
  sheetQueueSlice,
  submissionsSlice,
);

// AsyncStorage is not encrypted, so it holds no account data.
const persistConfig = {
  key: 'boab',
  version: 1,
  storage: AsyncStorage,
  whitelist: [
    configCacheSlice.name,
    estimateSlice.name,
    preferencesSlice.name,
    priceCacheSlice.name,
  ],
  // After its default timeout, redux-persist would overwrite the stored state with the defaults.
  timeout: 0,
};

/** @param {{ httpClient: import('axios').AxiosInstance, deviceServices: object }} dependencies */
export function createStore(dependencies) {
  return configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Immer already freezes the state, and walking a long list's cache on each action is slow.
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE], ignoreState: true },
      })
        .prepend(createSessionMiddleware(dependencies))
        .concat(api.middleware),
  });
}
