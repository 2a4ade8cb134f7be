import Constants from 'expo-constants';
import { addEventListener } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { openExpoAuthSession } from './auth-session';
import { expoGoogleConfig } from './google-config';
import config from '../../app.config';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('expo-web-browser');
jest.mock('expo-constants', () => ({}));

const RETURN = 'app.rendefrete.mobile:/oauth2redirect';

test("Drive is set up only in a build with this platform's client id", () => {
  Constants.expoConfig = { ...config, extra: { googleClientIds: {} } };
  expect(expoGoogleConfig()).toBeUndefined();
  Constants.expoConfig = { ...config, extra: { googleClientIds: { android: 'android-id', ios: 'ios-id' } } };
  expect(expoGoogleConfig()).toMatchObject({ clientId: `${Platform.OS}-id`, redirectUri: RETURN });
});

test.each([
  [{ type: 'success', url: `${RETURN}?code=1` }, `${RETURN}?code=1`],
  [{ type: 'cancel' }, undefined],
])('a sign-in that ends in %j gives %s', async (result, redirect) => {
  openAuthSessionAsync.mockResolvedValue(result);
  expect(await openExpoAuthSession('https://example.test', RETURN)).toBe(redirect);
});

test('a redirect that arrives just after "browser closed" still counts', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  setTimeout(() => addEventListener.mock.lastCall[1]({ url: `${RETURN}?code=2` }), 50);
  expect(await openExpoAuthSession('https://example.test', RETURN)).toBe(`${RETURN}?code=2`);
});
