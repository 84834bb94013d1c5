export const SESSION_STORAGE_KEY = 'boab.session';
export const MONEY_ACTION_STORAGE_KEY = 'boab.moneyAction';
export const UNREVOKED_TOKENS_STORAGE_KEY = 'boab.unrevokedTokens';
export const DEVICE_ID_STORAGE_KEY = 'boab.deviceId';
