import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Month } from '@/domain/calendar';
import type { TripInput } from '@/domain/changes/trip-changes';
import type { Offer } from '@/domain/offer';
import type { Category, RecordRef } from '@/domain/records';
import type { TireActionType } from '@/domain/tires/actions';
import type { TripFilter } from '@/domain/trip-filter';

export type TabRoutes = Record<'home' | 'trips' | 'tires' | 'reports' | 'more', undefined>;

export interface MonthScope {
  month: Month;
  vehicleId?: string;
}

export type ReportRequest =
  ({ kind: 'monthly' | 'tires' } & MonthScope) | { kind: 'freight'; trip: RecordRef };

export interface ExpenseTarget {
  vehicleId: string;
  trip?: RecordRef;
  /** The expense to edit. */
  expense?: RecordRef;
  /** From a trip mode tile, which gives the short sheet. */
  tile?: Category;
  startWithCamera?: boolean;
}

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TripForm: { trip?: RecordRef; prefill?: Partial<TripInput> };
  TripDetail: { trip: RecordRef };
  TripMode: { trip: RecordRef };
  FinishTrip: { trip: RecordRef };
  TripGroup: { title: string; filter: TripFilter };
  Expense: ExpenseTarget & { draft?: Record<string, string> };
  Receivables: { vehicleId?: string };
  OfferCheck: { vehicleId?: string };
  OfferVerdict: { vehicleId?: string; offer: Offer };
  Vehicles: undefined;
  VehicleForm: { vehicleId?: string; thenTrip?: Partial<TripInput> };
  VehicleDetail: { vehicleId: string };
  TruckCostForm: { vehicleId: string; costId?: string; reservePerKm?: number };
  Comparison: { month: Month };
  TireForm: { tireId?: string };
  TireDetail: { tireId: string };
  TireAction: { tireId: string; action: TireActionType | 'correct' };
  Calculator: undefined;
  FreightChoice: MonthScope;
  Pdf: ReportRequest;
  Backup: undefined;
  EraseData: undefined;
  Recovery: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
