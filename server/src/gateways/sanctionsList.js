import { createResponseError } from './http.js';

// The file is a few megabytes, and no customer waits for it.
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Downloads the Excel file of the Consolidated List from `url`. */
export function createSanctionsListGateway({ url }) {
  return {
    async downloadList() {
      const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
      const file = Buffer.from(await response.arrayBuffer());
      if (response.ok) return file;

      const operation = 'Sanctions list download';
      throw createResponseError({ operation, status: response.status }, response.statusText);
    },
  };
}
