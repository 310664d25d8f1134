import { createSerialQueue } from '../utils/async';
import { AppError } from '../utils/errors';

// Every key carries the format version. A release that changes a stored shape migrates from this prefix.
const ROOT_PREFIX = 'karvan/v1/';

// Android fails to read a value over about 2 MB. At 3 bytes a UTF-16 unit, a chunk stays under 500 KB.
const MAX_CHUNK_LENGTH = 160_000;
const CHUNK_SEPARATOR = '\u001f';
const CHUNK_LIST_MARKER = '#';

const splitText = (text) => {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    const splitsSurrogatePair = text.codePointAt(start + MAX_CHUNK_LENGTH - 1) > 0xffff;
    const end = start + MAX_CHUNK_LENGTH - Number(splitsSurrogatePair);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
};

const throwStorageError = (error) => {
  throw new AppError('storage', `storage operation failed: ${error.message}`, { cause: error });
};

/**
 * JSON values on top of AsyncStorage. A write replaces a value as a whole or not at all, and writes complete
 * in the order of the calls.
 */
export const createStorage = (backend) => {
  const runSerially = createSerialQueue();
  const enqueueWrite = (task) => runSerially(task).catch(throwStorageError);
  let chunkedWriteCount = 0;

  const removeWhere = async (shouldRemove) => {
    const keys = (await backend.getAllKeys()).filter(shouldRemove);
    if (keys.length > 0) await backend.multiRemove(keys);
  };

  const readValue = async (key) => {
    const text = await backend.getItem(key);
    if (!text?.startsWith(CHUNK_LIST_MARKER)) return JSON.parse(text);
    const chunks = await backend.multiGet(JSON.parse(text.slice(1)));
    return JSON.parse(chunks.map(([, chunk]) => chunk).join(''));
  };

  const writeValue = async (key, text) => {
    if (text.length <= MAX_CHUNK_LENGTH) return backend.setItem(key, text);

    // New chunks get new keys, so the old value stays whole until the list of chunks is replaced.
    const chunkPrefix = key + CHUNK_SEPARATOR;
    const generation = `${Date.now()}.${chunkedWriteCount++}`;
    const chunks = splitText(text).map((chunk, index) => [`${chunkPrefix}${generation}.${index}`, chunk]);
    const chunkKeys = chunks.map(([chunkKey]) => chunkKey);
    await backend.multiSet(chunks);
    await backend.setItem(key, CHUNK_LIST_MARKER + JSON.stringify(chunkKeys));
    return removeWhere((storedKey) => storedKey.startsWith(chunkPrefix) && !chunkKeys.includes(storedKey));
  };

  const createScope = (prefix, isWritable) => {
    const read = (key) => readValue(prefix + key).catch(throwStorageError);

    const listKeys = async () =>
      (await backend.getAllKeys().catch(throwStorageError))
        .filter((key) => key.startsWith(prefix) && !key.includes(CHUNK_SEPARATOR))
        .map((key) => key.slice(prefix.length));

    const removeMatching = (shouldRemove) =>
      enqueueWrite(() =>
        removeWhere(
          (key) => key.startsWith(prefix) && shouldRemove(key.slice(prefix.length).split(CHUNK_SEPARATOR)[0]),
        ),
      );

    return {
      /** Resolves to null for a missing key. */
      read,
      readAll: async () => Promise.all((await listKeys()).map(read)),
      write: (key, value) =>
        enqueueWrite(() => (isWritable() ? writeValue(prefix + key, JSON.stringify(value)) : undefined)),
      remove: (key) => removeMatching((storedKey) => storedKey === key),
      removeMatching,
      /** The keys under `name/`. Writes are ignored once `isScopeWritable` returns false. */
      getScope: (name, isScopeWritable = isWritable) => createScope(`${prefix}${name}/`, isScopeWritable),
    };
  };

  return createScope(ROOT_PREFIX, () => true);
};
