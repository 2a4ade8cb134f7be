import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { driveError, type Answer, type Call } from './exchange';
import { FakeDrive } from './fake-drive';
import { FakeSignIn, TEST_LOGIN } from './fake-sign-in';

/** `drop` cuts the connection before the call takes effect, `loseReply` after. `stall` never answers. */
export type Fault = Answer | 'drop' | 'loseReply' | 'stall';

/** Google's sign-in and Drive in memory, under `/google`, following their published guides. */
export class FakeGoogle {
  readonly signIn = new FakeSignIn();
  /** Sees each call first, and may spoil it. */
  interfere: (call: Call) => Fault | undefined | void = () => undefined;
  private drives = new Map<string, FakeDrive>();

  drive(account = TEST_LOGIN): FakeDrive {
    const drive = this.drives.get(account) ?? new FakeDrive();
    this.drives.set(account, drive);
    return drive;
  }

  serve = async (request: IncomingMessage, response: ServerResponse): Promise<void> => {
    const { pathname, searchParams: query } = new URL(request.url ?? '', 'http://localhost');
    const received = await buffer(request).catch(() => undefined);
    if (!received) return;
    const call = {
      method: request.method ?? 'GET',
      path: pathname.slice('/google'.length),
      query,
      headers: request.headers,
      body: received,
    };

    const fault = this.interfere(call);
    if (fault === 'stall') return;
    if (fault === 'loseReply') this.answer(call);
    if (typeof fault === 'string') return void request.socket.destroy();

    const { status = 200, headers, body } = fault ?? this.answer(call);
    const isJson = typeof body === 'object' && !Buffer.isBuffer(body);
    response.writeHead(status, {
      'Cache-Control': 'no-store',
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...headers,
    });
    response.end(isJson ? JSON.stringify(body) : body);
  };

  private answer(call: Call): Answer {
    if (call.path === '/authorize') return this.signIn.authorize(call);
    if (call.path === '/token') return this.signIn.token(call);
    const account = this.signIn.accessTokens.get(call.headers.authorization?.replace('Bearer ', '') ?? '');
    return account ? this.drive(account).answer(call) : driveError(401, 'authError');
  }
}
