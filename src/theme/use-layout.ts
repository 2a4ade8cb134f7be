import { useWindowDimensions } from 'react-native';

import { SPACE, WIDTH } from './tokens';

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const twoColumns = width >= WIDTH.twoColumnsFrom * Math.max(1, fontScale);
  const column = twoColumns ? Math.min(width, WIDTH.twoColumns) / 2 : Math.min(width, WIDTH.content);
  return {
    twoColumns,
    fontScale,
    /** With large text, things that stand side by side go one under the other. */
    stacked: fontScale > 1.2,
    cardInnerWidth: column - SPACE.gutter * 4,
  };
}
