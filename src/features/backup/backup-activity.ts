import { Listeners } from '@/storage/listeners';
import type { OnProgress } from '@/storage/pace';
import { TurnQueue } from '@/storage/turn-queue';

export type Stage = 'checking' | 'writing' | 'uploading' | 'downloading' | 'restoring' | 'erasing';

/** Runs backups, restores and wipes one at a time, and tells the screen what is going on. */
export class BackupActivity {
  readonly changes = new Listeners();
  private turns = new TurnQueue();
  private current?: { stage: Stage; done: number };

  get = () => this.current;

  run<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.turns.run(() => {
      this.enter('checking');
      return job().finally(() => this.show(undefined));
    });
  }

  enter(stage: Stage): OnProgress {
    this.show({ stage, done: 0 });
    return (done) => this.show({ stage, done });
  }

  private show(current: BackupActivity['current']): void {
    this.current = current;
    this.changes.notify();
  }
}
