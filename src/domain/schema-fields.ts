import * as z from 'zod/mini';

import { isAcceptedDay } from './calendar';
import { LIMITS } from './limits';

export const upTo = (maximum: number) => z.number().check(z.gte(0), z.lte(maximum));
export const wholeUpTo = (maximum: number) => z.int().check(z.gte(0), z.lte(maximum));

// Ids and photo names become parts of file names, so neither may hold a path.
export const id = z.string().check(z.regex(/^[A-Za-z0-9-]{1,40}$/));
export const photoName = z.string().check(z.regex(/^[A-Za-z0-9-]{1,40}\.jpg$/));

export const day = z.iso.date().check(z.refine(isAcceptedDay));
export const month = z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
export const instant = z.iso.datetime();
export const cents = wholeUpTo(LIMITS.cents);
export const odometer = wholeUpTo(LIMITS.odometer);
export const name = z.string().check(z.maxLength(LIMITS.nameLength));
export const note = z.string().check(z.maxLength(LIMITS.noteLength));
