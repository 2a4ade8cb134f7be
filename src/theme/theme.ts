import { clsx } from 'clsx';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Colors, type Tone } from './tokens';

export const SchemeContext = createContext<keyof typeof PALETTES>('light');

export function useColors(): Colors {
  return PALETTES[use(SchemeContext)];
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles(): Styles {
    return sheets[use(SchemeContext)];
  };
}

export function profitTone(amount: number): Tone {
  return clsx({ gain: amount > 0, loss: amount < 0, text: amount === 0 }) as Tone;
}
