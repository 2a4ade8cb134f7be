import { useState } from 'react';

import type { Stamp } from '@/domain/changes/change';

import { useRuntime } from './runtime';

/** A form keeps one id however often it is saved, so that a repeated save cannot make a second record. */
export function useStamp(existingId?: string): () => Stamp {
  const [newId] = useState(useRuntime().services.crypto.newId);
  return () => ({ id: existingId ?? newId, now: new Date().toISOString() });
}
