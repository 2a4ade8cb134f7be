/** What a field accepts. Forms and restored backups are held to the same bounds. */
export const LIMITS = {
  cents: 999_999_999,
  // Seven digits is all that a truck's dashboard shows.
  odometer: 9_999_999,
  km: 99_999,
  kg: 999_999,
  litres: 9_999,
  pricePerLitre: 99_999,
  perKm: 9_999,
  percent: 100,
  minAxles: 2,
  maxAxles: 9,
  plateLength: 12,
  nameLength: 80,
  noteLength: 500,
  firstDay: '2000-01-01',
  lastDay: '2099-12-31',
} as const;

/** Two capitals, or nothing for a place typed without a state. */
export const STATE_PATTERN = /^([A-Z]{2})?$/;
