import type { ReactNode } from 'react';

import type { FieldProps } from './use-field';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

interface FieldFrameProps extends FieldProps {
  children: ReactNode;
  problem: string | undefined;
  /** A doubt that does not block saving. */
  warning?: string;
}

/** The label over an input and the one message under it. */
export function FieldFrame({ field, label, hint, warning, problem, children }: FieldFrameProps) {
  const alert = problem ?? warning;
  return (
    <Stack gap="tiny">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {alert ? (
        <Text
          variant="label"
          tone={problem ? 'loss' : 'warning'}
          role="alert"
          aria-live="polite"
          testID={`${problem ? 'error' : 'warning'}.${field.name}`}
        >
          {alert}
        </Text>
      ) : hint ? (
        <Text variant="hint">{hint}</Text>
      ) : null}
    </Stack>
  );
}
