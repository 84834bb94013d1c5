import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// Excludes the values from backups, so that a session cannot move to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain survives an uninstall and AsyncStorage does not, so a value that has no marker
// in AsyncStorage belongs to an earlier installation.
const getMarkerKey = (key) => `${key}.isStored`;

async function setItem(key, value) {
  await SecureStore.setItemAsync(key, value, OPTIONS);
  await AsyncStorage.setItem(getMarkerKey(key), 'true');
}

const removeItem = (key) => SecureStore.deleteItemAsync(key, OPTIONS);

async function getItem(key) {
  if (await AsyncStorage.getItem(getMarkerKey(key))) return SecureStore.getItemAsync(key, OPTIONS);
  await removeItem(key);
  return null;
}

export const secureStorage = { getItem, setItem, removeItem };
