import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface GoogleConfig {
  clientId: string;
  redirectUri: string;
  authorizeUrl: string;
  tokenUrl: string;
  apiUrl: string;
}

/** Undefined in a build that was given no client id for this platform. */
export function expoGoogleConfig(): GoogleConfig | undefined {
  const { extra, scheme } = Constants.expoConfig ?? {};
  const clientId: unknown = extra?.googleClientIds?.[Platform.OS];
  if (typeof clientId !== 'string' || !clientId) return undefined;
  return {
    clientId,
    // Google refuses the two slashes that Linking.createURL would write.
    redirectUri: `${scheme}:/oauth2redirect`,
    authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    apiUrl: 'https://www.googleapis.com',
  };
}
