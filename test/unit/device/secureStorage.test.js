import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { secureStorage } from '../../../src/device/secureStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

describe('secureStorage', () => {
  it('returns a value that this installation stored', async () => {
    await secureStorage.setItem('session', 'token-1');

    expect(await secureStorage.getItem('session')).toBe('token-1');
  });

  it('discards a value that the keychain kept through a reinstall', async () => {
    await secureStorage.setItem('session', 'token-1');
    await AsyncStorage.clear();

    expect(await secureStorage.getItem('session')).toBeNull();
    expect(await SecureStore.getItemAsync('session')).toBeNull();
  });
});
