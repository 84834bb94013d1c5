import { DEVICE_ID_STORAGE_KEY } from '../constants/storageKeys';

/** The ID outlives a sign-out, so the server can tell this phone from a new one. */
async function getDeviceId({ secureStorage, createUuid }) {
  const storedId = await secureStorage.getItem(DEVICE_ID_STORAGE_KEY).catch(() => null);
  if (storedId) return storedId;

  const id = createUuid();
  await secureStorage.setItem(DEVICE_ID_STORAGE_KEY, id);
  return id;
}

/** Creates the `queryFn` of a mutation that sends its argument, and this phone as `device`. */
export function createDeviceQuery(method, url) {
  return async (fields, { extra: { deviceServices } }, _options, sendRequest) => {
    const device = {
      id: await getDeviceId(deviceServices),
      model: deviceServices.getDeviceModel(),
    };
    return sendRequest({ method, url, data: { ...fields, device } });
  };
}
