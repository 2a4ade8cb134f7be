import { createHash } from 'node:crypto';

/**
 * Files as a phone treats them: a write is neither atomic nor flushed, and a rename never overwrites.
 * `failAt` brings one fault at a chosen operation:
 * - `kill`: the app dies just before it.
 * - `tear`: it dies halfway through.
 * - `drop`: the power goes, and the latest write never reached the disk.
 * - `reorder`: the same for the write before the latest.
 * - `full`: the disk fills up there, and the app lives on.
 * - `hiccup`: that one operation fails, and the app lives on.
 */
export class PhoneFiles {
  contents = new Map();
  operations = 0;
  bytesRead = 0;
  bytesWritten = 0;
  private unflushed = [];
  private fault;

  /** The same disk under a new run of the app. */
  restarted() {
    return Object.assign(new PhoneFiles(), {
      contents: new Map(this.contents),
      unflushed: [...this.unflushed],
    });
  }

  failAt(operation, kind) {
    this.fault = { operation: this.operations + operation, kind };
  }

  pathsWith(text) {
    return [...this.contents.keys()].filter((path) => path.includes(text));
  }

  cutShort(path) {
    this.contents.set(path, this.contents.get(path).subarray(0, -9));
  }

  readText = async (path) => this.read(path).toString();
  readBase64 = async (path) => this.read(path).toString('base64');
  readBytes = async (path, offset, length) =>
    new Uint8Array(this.read(path).subarray(offset, offset + length));
  md5 = async (path) => createHash('md5').update(this.read(path)).digest('hex');
  write = async (path, content, encoding?) => this.put(path, Buffer.alloc(0), Buffer.from(content, encoding));
  append = async (path, bytes) => this.put(path, this.contents.get(path) ?? Buffer.alloc(0), bytes);

  async size(path) {
    this.operate();
    return this.contents.get(path)?.length ?? 0;
  }

  async list(folder) {
    this.operate();
    return [...new Set(this.pathsAt(folder).map((path) => path.slice(folder.length + 1).split('/')[0]))];
  }

  async rename(path, newName) {
    this.operate();
    const target = path.replace(/[^/]+$/, newName);
    if (this.pathsAt(path).length === 0 || this.pathsAt(target).length > 0)
      throw new Error(`Cannot rename ${path}`);
    for (const from of this.pathsAt(path)) {
      this.contents.set(target + from.slice(path.length), this.contents.get(from));
      this.contents.delete(from);
    }
    this.unflushed = this.unflushed.map((written) => (written === path ? target : written));
  }

  async remove(path) {
    const paths = this.pathsAt(path);
    this.operate(() => paths.forEach((each, index) => index % 2 && this.contents.delete(each)));
    paths.forEach((each) => this.contents.delete(each));
  }

  private pathsAt(path) {
    return [...this.contents.keys()].filter((other) => other === path || other.startsWith(`${path}/`));
  }

  private read(path) {
    this.operate();
    if (!this.contents.has(path)) throw new Error(`No such file: ${path}`);
    this.bytesRead += this.contents.get(path).length;
    return this.contents.get(path);
  }

  private put(path, start, bytes) {
    const writeHalf = () =>
      this.contents.set(path, Buffer.concat([start, bytes.subarray(0, bytes.length >> 1)]));
    this.operate(writeHalf);
    if (this.fault?.kind === 'full' && this.operations > this.fault.operation) {
      writeHalf();
      throw new Error('No space left on device');
    }
    this.contents.set(path, Buffer.concat([start, bytes]));
    this.bytesWritten += bytes.length;
    this.unflushed = [path, this.unflushed[0]];
  }

  private operate(doHalf?) {
    const index = this.operations++;
    if (!this.fault || index < this.fault.operation || this.fault.kind === 'full') return;
    if (this.fault.kind === 'hiccup' && index > this.fault.operation) return;
    if (index === this.fault.operation) {
      if (this.fault.kind === 'tear') doHalf?.();
      const lost = this.unflushed[['drop', 'reorder'].indexOf(this.fault.kind)];
      if (this.contents.has(lost)) this.contents.set(lost, Buffer.alloc(0));
    }
    throw new Error(`Fault: ${this.fault.kind}`);
  }
}
