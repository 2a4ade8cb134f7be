import { createHash, randomUUID } from 'node:crypto';

import type { CryptoService } from '@/services/crypto';

import { standInGoogleConfig } from './google-config';

export const nodeCrypto: CryptoService = {
  newId: () => randomUUID(),
  checksum: async (text) => createHash('sha1').update(text).digest('hex'),
  sha256Base64: async (text) => createHash('sha256').update(text).digest('base64'),
};

export function memoryKeyValue() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

/** What signing in to the stand-in needs outside a browser. Its user always taps Allow. */
export function nodeAccountServices(googleUrl: string) {
  return {
    secrets: memoryKeyValue(),
    crypto: nodeCrypto,
    google: standInGoogleConfig(googleUrl, 'app.rendefrete.mobile:/oauth2redirect'),
    async openAuthSession(url: string) {
      const { headers } = await fetch(url, { method: 'POST', body: 'allow=yes', redirect: 'manual' });
      return headers.get('location') ?? undefined;
    },
  };
}
