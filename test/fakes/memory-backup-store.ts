import { BackupError } from '@/features/backup/backup-error';
import type { BackupStore } from '@/features/backup/backup-store';

const PROBLEMS = { fail: 'tryLater', timeout: 'offline', 401: 'signIn' };

export class MemoryBackupStore implements BackupStore {
  trouble: keyof typeof PROBLEMS | undefined;
  stored;
  uploads = 0;

  constructor(private cache) {}

  async find() {
    this.answer();
    return this.stored?.remote;
  }

  async upload({ path, md5, bytes, counts }) {
    this.answer();
    this.uploads += 1;
    this.stored = {
      text: await this.cache.readText(path),
      remote: { id: 'backup', md5, bytes, counts, savedAt: new Date().toISOString() },
    };
  }

  async download(_remote, path) {
    this.answer();
    await this.cache.write(path, this.stored.text);
  }

  async remove() {
    this.answer();
    this.stored = undefined;
  }

  private answer() {
    if (this.trouble) throw new BackupError(PROBLEMS[this.trouble]);
  }
}
