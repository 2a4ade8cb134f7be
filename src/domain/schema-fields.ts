// Metro does not tree-shake, and zod's newer entry points would add about 0.5 MB to the phone bundle.
import { z } from 'zod/v3';

import { isAcceptedDay } from './calendar';
import { LIMITS } from './limits';

export const upTo = (maximum: number) => z.number().gte(0).lte(maximum);
export const wholeUpTo = (maximum: number) => z.number().int().gte(0).lte(maximum);

// Ids and photo names become parts of file names, so neither may hold a path.
export const id = z.string().regex(/^[A-Za-z0-9-]{1,40}$/);
export const photoName = z.string().regex(/^[A-Za-z0-9-]{1,40}\.jpg$/);

export const day = z.string().date().refine(isAcceptedDay);
export const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const instant = z
  .string()
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());
export const cents = wholeUpTo(LIMITS.cents);
export const odometer = wholeUpTo(LIMITS.odometer);
export const name = z.string().max(LIMITS.nameLength);
export const note = z.string().max(LIMITS.noteLength);
