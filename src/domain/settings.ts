export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['pt', 'en', 'es'] as const;
/** A label only: no amount is ever converted. */
export const CURRENCY_LABELS = ['R$', 'BRL', '$', 'none'] as const;
export const BACKUP_SCHEDULES = ['off', 'daily', 'weekly'] as const;

export type Language = (typeof LANGUAGES)[number];
export type CurrencyLabel = (typeof CURRENCY_LABELS)[number];

export interface Settings {
  theme: (typeof THEMES)[number];
  language: Language;
  currency: CurrencyLabel;
  driveConnected: boolean;
  backupSchedule: (typeof BACKUP_SCHEDULES)[number];
  lastBackupAt?: string;
  lastBackupStatus: 'ok' | 'failed' | 'none';
}

export function defaultSettings(deviceLanguage: string | undefined): Settings {
  return {
    theme: 'system',
    language: LANGUAGES.find((language) => language === deviceLanguage) ?? 'pt',
    currency: 'R$',
    driveConnected: false,
    backupSchedule: 'off',
    lastBackupStatus: 'none',
  };
}
