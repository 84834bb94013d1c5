import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';

export const copyText = (text) => Clipboard.setStringAsync(text);

export const createUuid = () => randomUUID();

export const getDeviceLanguage = () => getLocales()[0].languageCode;

/** Rejects when no installed app handles the scheme of `url`. */
export const openUrl = (url) => Linking.openURL(url);
