import { createContext, use } from 'react';

export const DeviceServicesContext = createContext(null);

/** @returns {typeof import('../device/deviceServices').deviceServices} */
export const useDeviceServices = () => use(DeviceServicesContext);
