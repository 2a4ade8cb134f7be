import type { KeyValue } from '@/services/key-value';

import { Listeners } from './listeners';
import { TurnQueue } from './turn-queue';

const FORMAT_VERSION = 1;

/** A small object under one key, such as the settings. It is stored before anyone is told it changed. */
export class SavedValue<Value extends object> {
  readonly changes = new Listeners();
  private writes = new TurnQueue();

  private constructor(
    private storage: KeyValue,
    private key: string,
    private defaults: Value,
    private value: Value,
  ) {}

  static async load<Value extends object>(storage: KeyValue, key: string, defaults: Value) {
    const stored = await storage
      .getItem(key)
      .then((text) => (JSON.parse(text ?? '{}') as { value?: Partial<Value> }).value)
      // Unreadable preferences must not lock the user out of their records.
      .catch(() => undefined);
    return new SavedValue(storage, key, defaults, { ...defaults, ...stored });
  }

  get = (): Value => this.value;

  update(changes: Partial<Value>): Promise<void> {
    return this.writes.run(async () => {
      const value = { ...this.value, ...changes };
      await this.storage.setItem(this.key, JSON.stringify({ format: FORMAT_VERSION, value }));
      this.show(value);
    });
  }

  reset(): Promise<void> {
    return this.writes.run(async () => {
      await this.storage.removeItem(this.key);
      this.show(this.defaults);
    });
  }

  private show(value: Value): void {
    this.value = value;
    this.changes.notify();
  }
}
