import { Directory, File, FileMode, type FileHandle } from 'expo-file-system';

/** One of the app's folders. Paths are relative, because iOS moves these folders on an update. */
export interface FileArea {
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Makes missing folders. Not atomic: a kill can leave the file cut short. */
  write(path: string, content: string, encoding?: 'base64'): Promise<void>;
  append(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Of a file or folder, within its own folder. Atomic, and fails if the name is taken. */
  rename(path: string, newName: string): Promise<void>;
  /** Of a file or a whole folder, if there is one. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  /** In bytes; 0 when the file is missing. */
  size(path: string): Promise<number>;
  md5(path: string): Promise<string>;
}

function withHandle<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export function fileInNewFolder(root: Directory, path: string): File {
  const file = new File(root, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function expoFileArea(root: Directory): FileArea {
  const entryAt = (path: string) =>
    [new File(root, path), new Directory(root, path)].find(({ exists }) => exists);
  return {
    readText: async (path) => new File(root, path).text(),
    readBase64: async (path) => new File(root, path).base64(),
    readBytes: async (path, offset, length) =>
      withHandle(new File(root, path), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    write: async (path, content, encoding) =>
      fileInNewFolder(root, path).write(content, { encoding: encoding ?? 'utf8' }),
    async append(path, bytes) {
      const file = fileInNewFolder(root, path);
      if (!file.exists) file.create();
      // On iOS only a handle turns a full disk into an error. The append option raises a native exception.
      withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
    },
    rename: async (path, newName) => (entryAt(path) ?? new File(root, path)).rename(newName),
    remove: async (path) => entryAt(path)?.delete(),
    // Unlike list(), info() makes no native object for each of a fleet's thousand files.
    list: async (folder) => new Directory(root, folder).info().files ?? [],
    size: async (path) => new File(root, path).info().size ?? 0,
    async md5(path) {
      const { md5 } = new File(root, path);
      if (!md5) throw new Error(`Cannot read ${path}`);
      return md5;
    },
  };
}
