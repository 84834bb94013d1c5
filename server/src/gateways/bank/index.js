import { mkdir, readdir, readFile, rename, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { hashText } from '../../utils/hashing.js';
import { parseStatement } from './camt.js';

const ARCHIVE_DIRECTORY_NAME = 'archive';
const MAXIMUM_FILE_BYTES = 20_000_000;
// The names that file transfer tools give to an upload in progress.
const TEMPORARY_NAME = /^\.|\.(tmp|part|partial|filepart)$/i;

/** Reads the ISO 20022 files that the bank delivers to `directory`. */
export function createBankGateway({ directory, accountDetails }) {
  /** Returns null for a directory, and for a file that another worker has archived. */
  async function describeFile(name) {
    const stats = await stat(join(directory, name)).catch(ignoreMissingFile);
    if (!stats?.isFile()) return null;

    const id = hashText(`${name}:${stats.size}:${stats.mtimeMs}`).slice(0, 12);
    return { id, name, modifiedAt: stats.mtime, byteCount: stats.size };
  }

  async function readStatement({ byteCount, ...file }) {
    try {
      if (byteCount > MAXIMUM_FILE_BYTES) {
        throw new Error(`The file is larger than ${MAXIMUM_FILE_BYTES} bytes`);
      }
      const entries = parseStatement(await readFile(join(directory, file.name), 'utf8'));
      return { ...file, entries, failureReason: null };
    } catch (error) {
      if (error.code === 'ENOENT') return null;
      // The parser's further lines quote the file.
      return { ...file, entries: [], failureReason: error.message.split('\n')[0] };
    }
  }

  return {
    getAccountDetails: async () => accountDetails,

    async *readStatements() {
      const names = (await readdir(directory)).filter((name) => !TEMPORARY_NAME.test(name));
      for (const name of names.sort()) {
        const file = await describeFile(name);
        const statement = file && (await readStatement(file));
        if (statement) yield statement;
      }
    },

    async archiveStatement({ id, name }) {
      // A file that has changed since it was read stays, and is read again.
      if ((await describeFile(name))?.id !== id) return;

      const archiveDirectory = join(directory, ARCHIVE_DIRECTORY_NAME);
      await mkdir(archiveDirectory, { recursive: true });
      await rename(join(directory, name), join(archiveDirectory, `${id}-${name}`)).catch(
        ignoreMissingFile,
      );
    },
  };
}

function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') throw error;
}
