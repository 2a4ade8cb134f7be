import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { BackupError } from '../backup-error';

export interface Patience {
  /** For each request, not for a whole transfer. */
  timeoutMs: number;
  /** The wait before the second try. It doubles for each one after. */
  backOffMs: number;
}

export const PATIENCE: Patience = { timeoutMs: 30_000, backOffMs: 1000 };
const TRIES = 3;

/** Gives back an answer of any status. No answer at all counts as being offline. */
export async function send<Body>(
  request: AxiosRequestConfig,
  { timeoutMs }: Patience,
): Promise<AxiosResponse<Body>> {
  try {
    return await axios.request<Body>({ ...request, timeout: timeoutMs, validateStatus: null });
  } catch {
    throw new BackupError('offline');
  }
}

export function isPassing(error: unknown): boolean {
  return error instanceof BackupError && (error.problem === 'offline' || error.problem === 'tryLater');
}

/** Tries a few times, waiting longer each time. The attempt is told when it follows a failed one. */
export async function withRetries<Result>(
  attempt: (isRetry: boolean) => Promise<Result>,
  { backOffMs }: Patience,
  isWorthRetrying = isPassing,
): Promise<Result> {
  for (let failures = 0; ; failures++) {
    try {
      return await attempt(failures > 0);
    } catch (error) {
      if (failures + 1 === TRIES || !isWorthRetrying(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, backOffMs * (2 ** failures + Math.random())));
    }
  }
}
