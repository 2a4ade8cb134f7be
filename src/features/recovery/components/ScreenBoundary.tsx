import { useNavigation } from '@react-navigation/native';
import { Component, useEffect, useEffectEvent, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/i18n/locale';
import { useRuntime } from '@/providers/runtime';
import { DamagedRecordsError, NewerRecordsError } from '@/storage/errors';

import { RecoveryOffer } from './RecoveryOffer';

/** Keeps a failure to its own screen, and always leaves a way on. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failure?: { error: unknown } }> {
  override state: { failure?: { error: unknown } } = {};

  static getDerivedStateFromError(error: unknown) {
    return { failure: { error } };
  }

  override render() {
    const { failure } = this.state;
    return failure ? (
      <Failure error={failure.error} onReset={() => this.setState({ failure: undefined })} />
    ) : (
      this.props.children
    );
  }
}

function Failure({ error, onReset }: { error: unknown; onReset: () => void }) {
  const { t } = useLocale();
  const { store, queries } = useRuntime();
  const navigation = useNavigation();

  function retry() {
    queries.removeQueries({ predicate: (query) => query.state.status === 'error' });
    onReset();
  }

  // A recovery or a restore mends every screen that met the damage, not only the one in view.
  const onRecordsChange = useEffectEvent(retry);
  useEffect(() => store.changes.subscribe(() => onRecordsChange()), [store]);

  const kind =
    error instanceof DamagedRecordsError ? 'damaged' : error instanceof NewerRecordsError ? 'newer' : 'crash';
  return (
    <Screen title="Rendefrete" tab={!navigation.canGoBack()}>
      {kind === 'damaged' ? (
        <RecoveryOffer />
      ) : (
        <EmptyState
          icon="medkit-outline"
          title={t(`recovery.${kind}Title`)}
          text={t(`recovery.${kind}Text`)}
        />
      )}
      <Button label={t('common.retry')} onPress={retry} testID="action.retry" />
    </Screen>
  );
}
