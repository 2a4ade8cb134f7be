import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figures';
import { Grid } from '@/components/ui/Layout';
import { useSheet } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';

import type { Explained, ExplainedFigures } from '../explain-figures';

export function useExplanation() {
  const showSheet = useSheet();
  return ({ label, rule, sum }: Explained) =>
    showSheet(label, () => (
      <>
        <Text>{rule}</Text>
        <Card look="hero">
          <Text variant="heading" testID="explanation">
            {sum}
          </Text>
        </Card>
      </>
    ));
}

/** Figures that show their own sum when tapped. */
export function ExplainedGrid({
  explained,
  names,
}: {
  explained: ExplainedFigures;
  names: (keyof ExplainedFigures)[];
}) {
  const explain = useExplanation();
  return (
    <Grid>
      {names.map((name) => (
        <Figure
          key={name}
          label={explained[name].label}
          value={explained[name].value}
          onPress={() => explain(explained[name])}
          testID={`figure.${name}`}
        />
      ))}
    </Grid>
  );
}
