import { createContext, use } from 'react';

export const AppConfigContext = createContext(null);

/**
 * @returns {{ apiUrl: string, supportPhone: string, supportEmail: string,
 *   supportHours: { en: string, fr: string }, version: string }}
 */
export const useAppConfig = () => use(AppConfigContext);
