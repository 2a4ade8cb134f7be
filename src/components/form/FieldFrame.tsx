import { useImperativeHandle, type ReactNode, type Ref } from 'react';

import type { FieldProps } from './use-field';
import { Stack } from '../ui/Layout';
import { useReveal } from '../ui/Scroll';
import { Text } from '../ui/Text';

interface FieldFrameProps extends FieldProps {
  children: ReactNode;
  problem: string | undefined;
  /** A doubt that does not block saving. */
  warning?: string;
  /** For an input that cannot take the focus: the form's way to bring its problem into sight. */
  attach?: Ref<{ focus(): void }>;
}

/** The label over an input and the one message under it. */
export function FieldFrame({ field, label, hint, warning, problem, attach, children }: FieldFrameProps) {
  const alert = problem ?? warning;
  const [frame, reveal] = useReveal();
  useImperativeHandle(attach, () => ({ focus: reveal }));
  return (
    <Stack gap="tiny" ref={frame}>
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
