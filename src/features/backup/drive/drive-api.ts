import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import type { BackupProblem } from '@/domain/backup-policy';

import { BackupError } from '../backup-error';
import type { GoogleAccount } from './google-account';
import { send } from './http';

export const FILE_FIELDS = 'id,size,md5Checksum,modifiedTime,appProperties';

// Arrives within the timeout on a link of 140 kbit/s, and is a multiple of the 256 KB that Drive demands.
export const TRANSFER_BYTES = 512 * 1024;

export interface DriveFile {
  id: string;
  size?: string;
  md5Checksum?: string;
  modifiedTime: string;
  appProperties?: Record<string, string>;
}

const PROBLEMS_BY_REASON: Record<string, BackupProblem> = {
  storageQuotaExceeded: 'driveFull',
  insufficientPermissions: 'signIn',
  accessNotConfigured: 'notSetUp',
};

function problemIn({ status, data }: AxiosResponse): BackupProblem {
  return status === 401 ? 'signIn' : (PROBLEMS_BY_REASON[data?.error?.errors?.[0]?.reason] ?? 'tryLater');
}

export interface DriveRequest extends AxiosRequestConfig {
  /** Statuses, besides those of success, that the caller deals with. */
  expected?: number[];
}

/** One signed request. A 401 gets one token refresh, and then counts as failed. */
export async function callDrive<Body>(
  account: GoogleAccount,
  { expected = [], ...request }: DriveRequest,
): Promise<AxiosResponse<Body>> {
  const sendWith = (token: string) =>
    send<Body>(
      {
        ...request,
        baseURL: account.config.apiUrl,
        headers: { ...request.headers, Authorization: `Bearer ${token}` },
      },
      account.patience,
    );
  let response = await sendWith(await account.accessToken());
  if (response.status === 401) response = await sendWith(await account.refresh());
  if (response.status >= 300 && !expected.includes(response.status))
    throw new BackupError(problemIn(response));
  return response;
}
