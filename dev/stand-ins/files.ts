import { delMany, get, keys, set } from 'idb-keyval';

import type { FileArea } from '@/services/files';

/** A list while it is being appended to, as joining the parts each time would take ever longer. */
type Content = string | Blob | (string | Blob)[];

const HASHED_AT_ONCE = 1024 * 1024;

/** Contents by path. Folders exist only as the prefixes of paths. */
interface Shelf {
  get(path: string): Promise<Content | undefined>;
  set(path: string, content: Content): Promise<unknown>;
  delMany(paths: string[]): Promise<void>;
  keys(): Promise<string[]>;
}

/** IndexedDB, which survives a reload. */
export const databaseShelf: Shelf = { get, set, delMany, keys };

export function memoryShelf(): Shelf {
  const contents = new Map<string, Content>();
  return {
    get: async (path) => contents.get(path),
    set: async (path, content) => contents.set(path, content),
    delMany: async (paths) => paths.forEach((path) => contents.delete(path)),
    keys: async () => [...contents.keys()],
  };
}

export interface BrowserFileArea extends FileArea {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<unknown>;
}

function base64Of(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
    reader.readAsDataURL(blob);
  });
}

export function browserFileArea(shelf: Shelf): BrowserFileArea {
  async function read(path: string): Promise<string | Blob> {
    const content = await shelf.get(path);
    if (content === undefined) throw new Error(`No such file: ${path}`);
    if (!Array.isArray(content)) return content;
    const joined = new Blob(content);
    await shelf.set(path, joined);
    return joined;
  }
  const readBlob = async (path: string) => new Blob([await read(path)]);
  const pathsAt = async (path: string) =>
    (await shelf.keys()).filter((key) => key === path || key.startsWith(`${path}/`));

  return {
    readBlob,
    writeBlob: shelf.set,
    readText: (path) =>
      read(path).then((content) => (typeof content === 'string' ? content : content.text())),
    readBase64: (path) => readBlob(path).then(base64Of),
    readBytes: async (path, offset, length) =>
      new Uint8Array(await (await readBlob(path)).slice(offset, offset + length).arrayBuffer()),
    async write(path, content, encoding) {
      await shelf.set(
        path,
        encoding
          ? new Blob([Uint8Array.from(atob(content), (character) => character.charCodeAt(0))])
          : content,
      );
    },
    async append(path, bytes) {
      await shelf.set(path, [(await shelf.get(path)) ?? [], new Blob([bytes])].flat());
    },
    async rename(path, newName) {
      const moved = await pathsAt(path);
      for (const from of moved)
        await shelf.set(path.replace(/[^/]+$/, newName) + from.slice(path.length), await read(from));
      await shelf.delMany(moved);
    },
    remove: async (path) => shelf.delMany(await pathsAt(path)),
    list: async (folder) => [
      ...new Set((await pathsAt(folder)).map((path) => path.slice(folder.length + 1).replace(/\/.*/, ''))),
    ],
    size: async (path) => new Blob([(await shelf.get(path)) ?? ''].flat()).size,
    async md5(path) {
      const [blob, hash] = [await readBlob(path), (await import('js-md5')).md5.create()];
      for (let at = 0; at < blob.size; at += HASHED_AT_ONCE)
        hash.update(await blob.slice(at, at + HASHED_AT_ONCE).arrayBuffer());
      return hash.hex();
    },
  };
}
