import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Grid } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CATEGORIES, type Category } from '@/domain/records';
import { CATEGORY_ICONS } from '@/features/expenses/category-icons';
import { useLocale } from '@/i18n/locale';
import { SPACE, TOUCH } from '@/theme/tokens';
import { useLayout } from '@/theme/use-layout';

/** Fills the room it is given. It scrolls only when very large text leaves too little. */
export function CategoryTiles({ onChoose }: { onChoose: (category: Category) => void }) {
  const { t } = useLocale();
  // With large text, a smaller base size still lets two tiles share a line.
  const { stacked } = useLayout();
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <Grid style={styles.fill}>
        {CATEGORIES.map((category) => (
          <Card
            key={category}
            onPress={() => onChoose(category)}
            style={styles.tile}
            testID={`category.${category}`}
          >
            <Icon name={CATEGORY_ICONS[category]} size={34} />
            <Text variant={stacked ? 'label' : 'heading'} centered>
              {t(`category.${category}`)}
            </Text>
          </Card>
        ))}
      </Grid>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, overflow: 'hidden' },
  tile: {
    flexGrow: 1,
    minHeight: TOUCH.main,
    alignItems: 'center',
    gap: SPACE.tiny,
    padding: SPACE.small,
  },
});
