import type { ComponentType } from 'react';

import type { Routes, ScreenProps, TabRoutes } from '@/navigation/routes';

import { onDemand } from './on-demand';
import type * as LaterScreens from '../screens/later';
import { HomeScreen } from '../screens/tabs/HomeScreen';

type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

export const loadLaterScreens = () => import('../screens/later');
const loadBackupScreens = () => import('@/features/backup/on-demand');

function later<Props extends object>(pick: (screens: typeof LaterScreens) => ComponentType<Props>) {
  return onDemand(() => loadLaterScreens().then(pick));
}

export const TABS = {
  home: HomeScreen,
  trips: later((screens) => screens.TripsScreen),
  tires: later((screens) => screens.TiresScreen),
  reports: later((screens) => screens.ReportsScreen),
  more: later((screens) => screens.MoreScreen),
} satisfies Record<keyof TabRoutes, ComponentType>;

export const PAGES = {
  TripForm: later((screens) => screens.TripFormScreen),
  TripDetail: later((screens) => screens.TripDetailScreen),
  TripMode: later((screens) => screens.TripModeScreen),
  TripGroup: later((screens) => screens.TripGroupScreen),
  Receivables: later((screens) => screens.ReceivablesScreen),
  OfferCheck: later((screens) => screens.OfferCheckScreen),
  OfferVerdict: later((screens) => screens.OfferVerdictScreen),
  Calculator: later((screens) => screens.CalculatorScreen),
  Vehicles: later((screens) => screens.VehiclesScreen),
  VehicleForm: later((screens) => screens.VehicleFormScreen),
  VehicleDetail: later((screens) => screens.VehicleDetailScreen),
  TruckCostForm: later((screens) => screens.TruckCostFormScreen),
  TireForm: later((screens) => screens.TireFormScreen),
  TireDetail: later((screens) => screens.TireDetailScreen),
  Comparison: later((screens) => screens.ComparisonScreen),
  FreightChoice: later((screens) => screens.FreightChoiceScreen),
  Recovery: later((screens) => screens.RecoveryScreen),
  Backup: onDemand(async () => (await loadBackupScreens()).BackupSettings),
  EraseData: onDemand(async () => (await loadBackupScreens()).EraseData),
} satisfies Screens;

export const SHEETS = {
  Expense: later((screens) => screens.ExpenseScreen),
  FinishTrip: later((screens) => screens.FinishTripScreen),
  TireAction: later((screens) => screens.TireActionScreen),
  Pdf: later((screens) => screens.PdfScreen),
} satisfies Screens;
