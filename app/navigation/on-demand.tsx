import { useEffect, useState, type ComponentType } from 'react';

/**
 * A screen whose code loads when it is first opened, which keeps it out of start-up.
 * React.lazy would do the same, but it holds a screen back for 300 ms once it has suspended.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const loaded: { Screen?: ComponentType<Props> } = {};
  const loadOnce = async () => ({ Screen: (loaded.Screen ??= await load()) });

  return function OnDemand(props: Props) {
    const [{ Screen, error }, setOutcome] = useState<typeof loaded & { error?: unknown }>({ ...loaded });
    useEffect(() => {
      if (!Screen) loadOnce().then(setOutcome, (failure: unknown) => setOutcome({ error: failure }));
    }, [Screen]);
    if (error) throw error;
    return Screen ? <Screen {...props} /> : null;
  };
}
