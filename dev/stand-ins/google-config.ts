import type { GoogleConfig } from '@/services/google-config';

export function standInGoogleConfig(url: string, redirectUri: string): GoogleConfig {
  return {
    clientId: 'rendefrete-dev',
    redirectUri,
    authorizeUrl: `${url}/authorize`,
    tokenUrl: `${url}/token`,
    apiUrl: url,
  };
}
