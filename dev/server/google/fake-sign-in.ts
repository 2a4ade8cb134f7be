import { createHash, randomUUID } from 'node:crypto';

import type { Answer, Call } from './exchange';

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
export const TEST_LOGIN = 'motorista@example.test';

const CONSENT_PAGE = `<!doctype html><html lang="en"><meta charset="utf-8"><title>Stand-in for Google</title>
  <form method="post" style="display: grid; gap: 16px; max-width: 320px; margin: 64px auto; font: 16px system-ui">
    <h1>Stand-in for Google</h1>
    <label>Any test account, each with its own Drive <input name="account" value="${TEST_LOGIN}" size="32"></label>
    <button name="allow" value="yes">Allow</button> <button>Deny</button>
  </form>`;

/** OAuth with PKCE, as Google's guide for installed apps describes it. */
export class FakeSignIn {
  /** Each token's account. Clearing one of these expires its tokens. */
  accessTokens = new Map<string, string>();
  refreshTokens = new Map<string, string>();
  grantedScope = SCOPE;
  private codes = new Map<string, { account: string; asked: URLSearchParams }>();

  authorize({ method, query, body }: Call): Answer {
    const isValid =
      query.get('response_type') === 'code' &&
      query.get('code_challenge_method') === 'S256' &&
      query.get('scope') === SCOPE &&
      query.get('client_id');
    if (!isValid) return { status: 400, body: 'invalid_request' };
    if (method === 'GET') return { headers: { 'Content-Type': 'text/html' }, body: CONSENT_PAGE };

    const form = new URLSearchParams(body.toString());
    const code = `4/${randomUUID()}`;
    this.codes.set(code, { account: form.get('account') ?? TEST_LOGIN, asked: query });
    const outcome = new URLSearchParams({
      state: query.get('state') ?? '',
      ...(form.has('allow') ? { code } : { error: 'access_denied' }),
    });
    return { status: 302, headers: { Location: `${query.get('redirect_uri')}?${outcome}` } };
  }

  token({ body }: Call): Answer {
    const form = Object.fromEntries(new URLSearchParams(body.toString()));
    const isRefresh = form.grant_type === 'refresh_token';
    const account = isRefresh ? this.refreshTokens.get(form.refresh_token ?? '') : this.redeem(form);
    if (!form.client_id) return { status: 401, body: { error: 'invalid_client' } };
    if (!account) return { status: 400, body: { error: 'invalid_grant' } };

    const issue = (tokens: Map<string, string>, prefix: string) => {
      const token = prefix + randomUUID();
      tokens.set(token, account);
      return token;
    };
    const refresh = isRefresh ? {} : { refresh_token: issue(this.refreshTokens, '1//') };
    return {
      body: {
        access_token: issue(this.accessTokens, 'ya29.'),
        expires_in: 3599,
        scope: this.grantedScope,
        token_type: 'Bearer',
        ...refresh,
      },
    };
  }

  private redeem({
    code = '',
    code_verifier: verifier = '',
    redirect_uri: redirectUri,
  }: Record<string, string>): string | undefined {
    const grant = this.codes.get(code);
    this.codes.delete(code);
    const challenge = createHash('sha256').update(verifier).digest('base64url');
    const matches =
      /^[\w.~-]{43,128}$/.test(verifier) &&
      grant?.asked.get('code_challenge') === challenge &&
      grant.asked.get('redirect_uri') === redirectUri;
    return matches ? grant.account : undefined;
  }
}
