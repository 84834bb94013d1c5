import { Contact, requestPermissionsAsync } from 'expo-contacts';

async function readContact(contact) {
  const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
  const phoneNumbers = phones.map((phone) => phone.number).filter(Boolean);
  return { status: 'picked', name, phoneNumbers };
}

/**
 * @returns {Promise<{ status: 'picked', name: string, phoneNumbers: string[] }
 *   | { status: 'cancelled' | 'denied' }>}
 */
export async function pickContact() {
  // The picker returns only an ID, and reading its fields requires the permission.
  const permission = await requestPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  const contact = await Contact.presentPicker();
  if (!contact) return { status: 'cancelled' };

  // With limited access on iOS, the picker also offers contacts that the app may not read.
  return readContact(contact).catch(() => ({ status: 'denied' }));
}
