import { Image } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { useLocale } from '@/i18n/locale';
import { themedStyles } from '@/theme/theme';

export function PhotoViewer({ uri, onClose }: { uri: string; onClose: () => void }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <SafeAreaView style={styles.viewer} role="dialog" aria-modal aria-label={t('receipt.title')}>
      <IconButton
        icon="close"
        tone="text"
        label={t('common.close')}
        onPress={onClose}
        testID="action.close"
      />
      <Image
        source={{ uri }}
        resizeMode="contain"
        aria-label={t('receipt.title')}
        style={styles.photo}
        testID="photo"
      />
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  viewer: { flex: 1, alignItems: 'flex-end', backgroundColor: colors.page },
  photo: { flex: 1, width: '100%' },
}));
