import type { IconName } from '@/components/ui/Icon';
import type { SpendingKind } from '@/domain/spending';

export const CATEGORY_ICONS: Record<SpendingKind, IconName> = {
  fuel: 'water-outline',
  toll: 'ticket-outline',
  maintenance: 'construct-outline',
  food: 'restaurant-outline',
  lodging: 'bed-outline',
  other: 'receipt-outline',
  commission: 'person-outline',
};
