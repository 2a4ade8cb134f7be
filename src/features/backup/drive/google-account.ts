import type { GoogleConfig } from '@/services/google-config';
import type { Services } from '@/services/services';

import { BackupError } from '../backup-error';
import { PATIENCE, send } from './http';

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
// Two keys, because some older iOS versions refuse a secret of about 2 KB or more.
const TOKEN_KEYS = { access: 'google-access-token', refresh: 'google-refresh-token' };

interface TokenAnswer {
  access_token?: string;
  refresh_token?: string;
  scope?: string;
  error?: string;
}

type AccountServices = Pick<Services, 'secrets' | 'crypto' | 'openAuthSession' | 'google'>;

/** Google sign-in with PKCE. The tokens go nowhere but the secure store. */
export class GoogleAccount {
  constructor(
    private services: AccountServices,
    readonly patience = PATIENCE,
  ) {}

  get config(): GoogleConfig {
    if (!this.services.google) throw new BackupError('notSetUp');
    return this.services.google;
  }

  /** False when the user backed out. */
  async signIn(): Promise<boolean> {
    const { crypto, secrets, openAuthSession } = this.services;
    const { clientId, redirectUri, authorizeUrl } = this.config;
    const [verifier, state] = [crypto.newId() + crypto.newId(), crypto.newId()];
    const challenge = (await crypto.sha256Base64(verifier))
      .replace(/\+/g, '-')
      .replace(/\//g, '_')
      .replace(/=/g, '');
    const query = new URLSearchParams({
      client_id: clientId,
      redirect_uri: redirectUri,
      response_type: 'code',
      scope: SCOPE,
      state,
      code_challenge: challenge,
      code_challenge_method: 'S256',
    });

    const redirect = await openAuthSession(`${authorizeUrl}?${query.toString()}`, redirectUri).catch(() => {
      throw new BackupError('signIn');
    });
    const answer = new URLSearchParams(redirect?.match(/\?([^#]*)/)?.[1]);
    if (!redirect || answer.get('error') === 'access_denied') return false;
    const code = answer.get('code');
    if (!code || answer.get('state') !== state) throw new BackupError('signIn');

    const tokens = await this.requestTokens({
      grant_type: 'authorization_code',
      code,
      code_verifier: verifier,
      redirect_uri: redirectUri,
    });
    if (!tokens.refresh_token || !tokens.scope?.split(' ').includes(SCOPE)) throw new BackupError('signIn');
    await secrets.setItem(TOKEN_KEYS.refresh, tokens.refresh_token);
    return true;
  }

  async accessToken(): Promise<string> {
    return (await this.services.secrets.getItem(TOKEN_KEYS.access)) ?? this.refresh();
  }

  async refresh(): Promise<string> {
    // Null also after Android has moved the app to a new phone, where the token cannot be decrypted.
    const refreshToken = await this.services.secrets.getItem(TOKEN_KEYS.refresh);
    if (!refreshToken) throw new BackupError('signIn');
    return (await this.requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }))
      .access_token;
  }

  /** Does not revoke the tokens, as that would sign the user's other phones out too. */
  async forget(): Promise<void> {
    for (const key of Object.values(TOKEN_KEYS)) await this.services.secrets.removeItem(key);
  }

  private async requestTokens(grant: Record<string, string>) {
    const { clientId, tokenUrl } = this.config;
    const { status, data } = await send<TokenAnswer | null>(
      {
        method: 'POST',
        url: tokenUrl,
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        data: new URLSearchParams({ ...grant, client_id: clientId }).toString(),
      },
      this.patience,
    );
    if (status !== 200 || !data?.access_token) {
      throw new BackupError(
        data?.error === 'invalid_grant'
          ? 'signIn'
          : data?.error === 'invalid_client'
            ? 'notSetUp'
            : 'tryLater',
      );
    }
    await this.services.secrets.setItem(TOKEN_KEYS.access, data.access_token);
    return { ...data, access_token: data.access_token };
  }
}
