import { Big } from 'big.js';
import { addMonths } from 'date-fns/addMonths';

import { dateOf, dayOf, type Day } from './calendar';
import { roundLines } from './money';

// The regulator revises the table every half year, so an older one has probably been replaced.
const MONTHS_UNTIL_STALE = 6;

export const CARGO_TYPES = [
  'general',
  'solid_bulk',
  'liquid_bulk',
  'refrigerated',
  'container',
  'neo_bulk',
  'pressurized_bulk',
  'hazardous_general',
  'hazardous_solid_bulk',
  'hazardous_liquid_bulk',
  'hazardous_refrigerated',
  'hazardous_container',
] as const;

export type CargoType = (typeof CARGO_TYPES)[number];

/** Rates are in reais, as text, exactly as published. */
export interface FreightRateTable {
  version: string;
  legalAct: string;
  effectiveDate: Day;
  returnShare?: string;
  rows: { cargoType: string; axles: number; perKm: string; loadUnload: string }[];
}

export interface FreightQuestion {
  cargoType: CargoType;
  axles: number;
  distanceKm: number;
  returnEmpty: boolean;
}

export type MinimumFreight = NonNullable<ReturnType<typeof minimumFreight>>;

/** `tables` are oldest first. */
export function tableInForce(tables: readonly FreightRateTable[], day: Day): FreightRateTable | undefined {
  return tables.findLast(({ effectiveDate }) => effectiveDate <= day);
}

export function isStale(table: FreightRateTable, day: Day): boolean {
  return day > dayOf(addMonths(dateOf(table.effectiveDate), MONTHS_UNTIL_STALE));
}

export function minimumFreight(table: FreightRateTable, question: FreightQuestion) {
  const row = table.rows.find(
    ({ cargoType, axles }) => cargoType === question.cargoType && axles === question.axles,
  );
  if (!row) return undefined;
  const haul = Big(row.perKm).times(question.distanceKm).times(100);
  const lines = roundLines({
    haul,
    loadUnload: Big(row.loadUnload).times(100),
    emptyReturn: question.returnEmpty ? haul.times(table.returnShare ?? 0) : 0,
  });
  return { ...lines, perKm: Number(row.perKm), total: lines.haul + lines.loadUnload + lines.emptyReturn };
}

/** The axle count whose row applies: the same, else the next lower, else the next higher. */
export function applicableAxles(table: FreightRateTable, cargoType: CargoType, axles: number): number {
  const listed = table.rows.filter((row) => row.cargoType === cargoType).map((row) => row.axles);
  const notAbove = listed.filter((count) => count <= axles);
  return notAbove.length > 0 ? Math.max(...notAbove) : Math.min(...listed);
}
