// Only the legacy picker returns the contact's fields. The newer one returns an ID, and reading its
// fields needs access to the whole address book.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

/**
 * @returns {Promise<{ status: 'picked', name: string, phoneNumbers: string[] }
 *   | { status: 'cancelled' | 'denied' }>}
 */
export async function pickContact() {
  // On Android, expo-contacts reads the picked contact by its ID, which needs READ_CONTACTS.
  if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) {
    return { status: 'denied' };
  }

  const contact = await presentContactPickerAsync();
  if (!contact) return { status: 'cancelled' };

  const { name, phoneNumbers = [] } = contact;
  const numbers = phoneNumbers.map(({ number }) => number).filter(Boolean);
  return { status: 'picked', name, phoneNumbers: numbers };
}
