import { addEventListener } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

const LATE_REDIRECT_MS = 1500;

/** Shows a sign-in page. Gives the address it redirected to, or nothing when the user closed it. */
export type OpenAuthSession = (url: string, redirectUri: string) => Promise<string | undefined>;

export const openExpoAuthSession: OpenAuthSession = async (url, redirectUri) => {
  let redirect: string | undefined;
  const subscription = addEventListener('url', (event) => {
    if (event.url.startsWith(redirectUri)) redirect = event.url;
  });
  try {
    const result = await openAuthSessionAsync(url, redirectUri);
    if (result.type === 'success') return result.url;
    // On Android, "browser closed" can arrive just before the redirect that closed it.
    if (result.type === 'dismiss') await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_MS));
    return redirect;
  } finally {
    subscription.remove();
  }
};
