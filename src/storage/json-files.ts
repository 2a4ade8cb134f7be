import type { FileArea } from '@/services/files';

import { DamagedRecordsError, NewerRecordsError } from './errors';
import {
  FORMAT_VERSION,
  parseNames,
  STATES_FOLDER,
  storedName,
  type Manifest,
  type StoredName,
} from './layout';

// About two months of a twenty-truck fleet with its indexes, or a driver's five years of lists.
const CACHED_FILES = 96;

export type Checksum = (text: string) => Promise<string>;

/** JSON files that are written once and named by their checksum, so any damage shows on reading. */
export class JsonFiles {
  private cache = new Map<string, Promise<unknown>>();

  constructor(
    readonly area: FileArea,
    private checksum: Checksum,
  ) {}

  read<Content>(folder: string, name: string): Promise<Content> {
    const path = `${folder}/${name}`;
    const content = this.cache.get(path) ?? this.readChecked(path, name);
    this.remember(path, content);
    return content as Promise<Content>;
  }

  async write(folder: string, label: string, serial: number, content: unknown, suffix = ''): Promise<string> {
    const text = JSON.stringify(content);
    const name = storedName(label, serial, await this.checksum(text));
    await this.area.write(`${folder}/${name}${suffix}`, text);
    this.remember(`${folder}/${name}`, Promise.resolve(content));
    return name;
  }

  /** Newest first. */
  async list(folder: string): Promise<StoredName[]> {
    return parseNames(await this.area.list(folder));
  }

  async readManifest(name: string): Promise<Manifest> {
    const manifest = await this.read<Manifest>(STATES_FOLDER, name);
    if (manifest.format > FORMAT_VERSION) throw new NewerRecordsError(manifest.format);
    return manifest;
  }

  /** The rename is the one atomic step: a manifest under its final name was once whole. */
  async publishManifest(serial: number, manifest: Manifest): Promise<string> {
    const name = await this.write(STATES_FOLDER, 'state', serial, manifest, '.part');
    await this.area.rename(`${STATES_FOLDER}/${name}.part`, name);
    return name;
  }

  forgetAll(): void {
    this.cache.clear();
  }

  private async readChecked(path: string, name: string): Promise<unknown> {
    try {
      const text = await this.area.readText(path);
      if (!name.endsWith(`.${await this.checksum(text)}.json`)) throw new Error('Wrong checksum');
      return JSON.parse(text);
    } catch (cause) {
      this.cache.delete(path);
      throw new DamagedRecordsError(path, cause);
    }
  }

  private remember(path: string, content: Promise<unknown>): void {
    // A Map keeps insertion order, which makes its first key the one longest unused.
    this.cache.delete(path);
    this.cache.set(path, content);
    const [oldest] = this.cache.keys();
    if (oldest && this.cache.size > CACHED_FILES) this.cache.delete(oldest);
  }
}
