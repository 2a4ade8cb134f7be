import { useMutation } from '@tanstack/react-query';

import { useLocale } from '@/i18n/locale';

import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { useSheet } from './Overlay';
import { Text } from './Text';

interface Choice extends Pick<ButtonProps, 'label' | 'variant' | 'testID'> {
  run: () => unknown;
}

interface Question {
  title: string;
  text: string;
  choices: Choice[];
  /** The label of the choice that changes nothing. */
  stay?: string;
}

export function useConfirm() {
  const showSheet = useSheet();
  return (question: Question) =>
    showSheet(question.title, (close) => <Choices {...question} close={close} />);
}

function Choices({ text, choices, stay, close }: Question & { close: () => void }) {
  const { t } = useLocale();
  const chosen = useMutation({ mutationFn: async (run: Choice['run']) => run(), onSuccess: close });
  return (
    <>
      <Text>{text}</Text>
      {chosen.isError && <Notice kind="error" text={t('common.changeFailed')} />}
      {choices.map(({ run, ...button }) => (
        <Button
          key={button.label}
          variant="danger"
          testID="action.confirm"
          {...button}
          disabled={chosen.isPending}
          onPress={() => chosen.mutate(run)}
        />
      ))}
      <Button label={stay ?? t('common.back')} onPress={close} testID="action.stay" />
    </>
  );
}

interface DeleteButtonProps {
  label: string;
  /** Says what will be lost. */
  text: string;
  onDelete: () => unknown;
  testID?: string;
}

export function DeleteButton({ label, text, onDelete, testID = 'action.delete' }: DeleteButtonProps) {
  const confirm = useConfirm();
  return (
    <Button
      variant="danger"
      label={label}
      testID={testID}
      onPress={() => confirm({ title: label, text, choices: [{ label, run: onDelete }] })}
    />
  );
}
