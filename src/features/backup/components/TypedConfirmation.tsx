import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useOverlay } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Input } from '@/components/ui/Well';
import { foldText } from '@/domain/text';
import { useLocale } from '@/i18n/locale';

interface Question {
  title: string;
  text: string;
  word: string;
  onConfirm: () => void;
}

/** For what cannot be undone: the user types a word, in any case. */
export function useTypedConfirmation() {
  const showOverlay = useOverlay();
  return (question: Question) => showOverlay((close) => <TypedConfirmation {...question} close={close} />);
}

function TypedConfirmation({ title, text, word, onConfirm, close }: Question & { close: () => void }) {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const label = t('backup.typeWord', { word });
  function confirm() {
    close();
    onConfirm();
  }
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <Button
          variant="primary"
          label={title}
          disabled={foldText(typed) !== foldText(word)}
          onPress={confirm}
          testID="action.confirm"
        />
      }
    >
      <Text>{text}</Text>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Input
        label={label}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoFocus
        testID="field.confirmation"
      />
    </Sheet>
  );
}
