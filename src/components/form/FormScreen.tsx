import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { DamagedRecordsError } from '@/storage/errors';

import type { TypedForm, Values } from './use-typed-form';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/Confirm';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { hideToast } from '../ui/Toasts';

interface FormScreenProps<Declared> {
  title: string;
  form: TypedForm<Declared>;
  /** Stores the values, then closes the form and leaves. If it rejects, the form stays as typed. */
  onSave: (values: Values<Declared>) => Promise<void>;
  /** Fills in what the typed inputs imply, before they are checked. */
  beforeSave?: () => void;
  children: ReactNode;
  saveLabel?: string;
  /** Shown over the save button, where it cannot be scrolled out of sight. */
  notice?: ReactNode;
  sheet?: boolean;
}

export function FormScreen<Declared>({
  title,
  form,
  onSave,
  beforeSave,
  children,
  saveLabel,
  notice,
  sheet,
}: FormScreenProps<Declared>) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [failure, setFailure] = useState<'saveDamaged' | 'saveFailed'>();
  // A ref, because a second tap can come before the next render.
  const saving = useRef(false);

  // An Undo left over from the last save would be taken as belonging to this form.
  useEffect(hideToast, []);

  usePreventRemove(form.isChanged, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (form.isClosed()) return leave();
    confirm({
      title: t('form.leaveTitle'),
      text: t('form.leaveText'),
      choices: [{ label: t('form.discard'), run: leave }],
      stay: t('form.keepTyping'),
    });
  });

  async function save() {
    if (saving.current || form.isClosed()) return;
    saving.current = true;
    setFailure(undefined);
    beforeSave?.();
    await form.submit(onSave).catch((error: unknown) => {
      setFailure(error instanceof DamagedRecordsError ? 'saveDamaged' : 'saveFailed');
    });
    saving.current = false;
  }

  function recover() {
    setFailure(undefined);
    navigation.navigate('Recovery');
  }

  const footer = (
    <>
      {failure ? (
        <Notice
          kind="error"
          text={t(`form.${failure}`)}
          action={
            failure === 'saveDamaged'
              ? { label: t('recovery.open'), onPress: recover, testID: 'action.recovery' }
              : undefined
          }
          testID="notice.saveFailed"
        />
      ) : (
        notice
      )}
      <Button variant="primary" label={saveLabel ?? t('common.save')} onPress={save} testID="action.save" />
    </>
  );
  return sheet ? (
    <Sheet title={title} footer={footer} onClose={navigation.goBack}>
      {children}
    </Sheet>
  ) : (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}
