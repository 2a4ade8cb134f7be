import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** For what lies below the fold, so that the top of a screen does not wait for it. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue ? children : null;
}
