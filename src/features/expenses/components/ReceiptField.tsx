import { Image, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Grid, Inline, Spread } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useOverlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/Toasts';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/i18n/locale';
import { useRuntime } from '@/providers/runtime';
import { RADIUS } from '@/theme/tokens';

import { photoUri } from '../expense-details';
import { PhotoViewer } from './PhotoViewer';
import type { Receipt } from '../hooks/use-receipt';

export function ReceiptField({ receipt }: { receipt: Receipt }) {
  const { t } = useLocale();
  const { device } = useRuntime().services;
  const showOverlay = useOverlay();
  const attempt = useAttempt();

  if (receipt.isAttached) {
    const uri = receipt.base64 && photoUri(receipt.base64);
    return (
      <Spread>
        {uri ? (
          <Touchable
            onPress={() => showOverlay((close) => <PhotoViewer uri={uri} onClose={close} />)}
            testID="action.viewPhoto"
          >
            <Inline>
              <Image source={{ uri }} style={styles.thumbnail} />
              <Text variant="strong" tone="link">
                {t('receipt.view')}
              </Text>
            </Inline>
          </Touchable>
        ) : (
          <Text variant="hint">{t('receipt.missing')}</Text>
        )}
        <Button
          variant="danger"
          label={t('receipt.remove')}
          onPress={receipt.detach}
          testID="action.removePhoto"
        />
      </Spread>
    );
  }

  return (
    <>
      {receipt.isCameraRefused && (
        <Notice
          kind="warning"
          text={t('receipt.cameraRefused')}
          action={{
            label: t('receipt.openSettings'),
            onPress: () => attempt(device.openSettings()),
            testID: 'action.openSettings',
          }}
        />
      )}
      {receipt.isError && <Notice kind="error" text={t('receipt.failed')} />}
      <Grid>
        <Button
          icon="camera-outline"
          label={t('receipt.camera')}
          busy={receipt.isPending}
          onPress={() => receipt.attach('takePhoto')}
          testID="action.camera"
        />
        <Button
          icon="images-outline"
          label={t('receipt.gallery')}
          disabled={receipt.isPending}
          onPress={() => receipt.attach('chooseFromGallery')}
          testID="action.gallery"
        />
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 52, height: 52, borderRadius: RADIUS.control } });
