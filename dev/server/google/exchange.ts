import type { IncomingHttpHeaders } from 'node:http';

export interface Call {
  method: string;
  /** Without the `/google` prefix. */
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Answer {
  status?: number;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: Buffer | string | object;
}

export function driveError(code: number, reason: string): Answer {
  return {
    status: code,
    body: { error: { code, message: reason, errors: [{ domain: 'global', reason, message: reason }] } },
  };
}
