import type { FreightRateTable } from '@/domain/minimum-freight';

import tables from '../../assets/data/antt-table-a.json';

export const FREIGHT_TABLES: readonly FreightRateTable[] = tables;
