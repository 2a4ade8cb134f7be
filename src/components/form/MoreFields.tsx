import { useState, type ReactNode } from 'react';

import { Button } from '../ui/Button';

interface MoreFieldsProps {
  label: string;
  /** True when they hold something, which must not be saved unseen. */
  inUse: boolean;
  children: ReactNode;
}

/** Optional inputs behind one tap. Once shown they stay, so that a wrong one cannot hide. */
export function MoreFields({ label, inUse, children }: MoreFieldsProps) {
  const [shown, setShown] = useState(inUse);
  if (inUse && !shown) setShown(true);
  return shown ? (
    children
  ) : (
    <Button
      variant="quiet"
      icon="add"
      label={label}
      onPress={() => setShown(true)}
      testID="action.moreFields"
    />
  );
}
