import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Routes } from '@/navigation/routes';
import { useRuntime } from '@/providers/runtime';

import { dropDraft, keepDraft } from '../expense-draft';
import type { ExpenseForm } from '../expense-rules';

type Source = 'takePhoto' | 'chooseFromGallery' | 'recoverPhoto';

export interface NewPhoto {
  name: string;
  base64: string;
}

export type Receipt = ReturnType<typeof useReceipt>;

/** The photo of an expense being typed. A new one stays in memory until the expense is saved. */
export function useReceipt(
  form: ExpenseForm,
  { draft, ...target }: Routes['Expense'],
  storedBase64: string | undefined,
) {
  const { camera, keyValue, crypto } = useRuntime().services;
  const [photo, setPhoto] = useState<NewPhoto>();
  const [isCameraRefused, setCameraRefused] = useState(false);
  const latest = useRef<Promise<NewPhoto | undefined>>(undefined);

  async function fetchPhoto(source: Source): Promise<NewPhoto | undefined> {
    const isRefused = source === 'takePhoto' && !(await camera.mayUseCamera());
    setCameraRefused(isRefused);
    if (isRefused) return undefined;

    await keepDraft(keyValue, { target, typed: form.typed });
    const base64 = await camera[source]().finally(() => dropDraft(keyValue));
    if (!base64) return undefined;
    const taken = { name: `${crypto.newId()}.jpg`, base64 };
    setPhoto(taken);
    form.set({ photoPath: taken.name });
    return taken;
  }

  const { mutateAsync, isPending, isError } = useMutation({ mutationFn: fetchPhoto });
  function attach(source: Source) {
    // The failure shows through `isError`.
    latest.current = mutateAsync(source).catch(() => undefined);
  }

  const onOpening = useEffectEvent(() => {
    if (draft) attach('recoverPhoto');
    else if (target.startWithCamera) attach('takePhoto');
  });
  useEffect(() => onOpening(), []);

  return {
    isAttached: form.values.photoPath !== undefined,
    base64: photo?.base64 ?? storedBase64,
    isPending,
    isError,
    isCameraRefused,
    attach,
    detach() {
      latest.current = undefined;
      setPhoto(undefined);
      form.set({ photoPath: undefined });
    },
    /** Waits for a photo that is still being compressed, so that a quick Save cannot lose it. */
    newPhoto: async () => latest.current,
  };
}
