import { getMunicipalities } from '@brazilian-utils/brazilian-utils/get-municipalities';
import { getStates } from '@brazilian-utils/brazilian-utils/get-states';

import { bestMatches } from '@/domain/suggestions';
import { foldText } from '@/domain/text';

interface City {
  name: string;
  state: string;
  folded: string;
}

let cities: City[] | undefined;

function allCities(): City[] {
  // State by state, because the whole list is sorted with localeCompare, which is very slow on Android.
  cities ??= getStates()
    .flatMap(({ code }) => getMunicipalities(code))
    .map(({ name, stateCode }) => ({ name, state: stateCode, folded: foldText(name) }));
  return cities;
}

export function suggestCities(typed: string): City[] {
  return typed.trim().length < 2 ? [] : bestMatches(allCities(), typed);
}

/** The state of the one Brazilian city with this name, if there is just one. */
export function stateOfCity(typed: string): string | undefined {
  const text = foldText(typed);
  const [only, ...namesakes] = allCities().filter(({ folded }) => folded === text);
  return namesakes.length === 0 ? only?.state : undefined;
}
