import type { Locale } from '@/i18n/locale';

/** Uses decimal units, as the storage settings of Android and iOS do. */
export function formatFileSize(bytes: number, { formatMessage }: Locale): string {
  const kilobytes = Math.round(bytes / 1e3);
  if (kilobytes < 1000) return formatMessage('size.kilobytes', { value: kilobytes });
  const megabytes = Math.round(bytes / 1e5) / 10;
  if (megabytes < 1000) return formatMessage('size.megabytes', { value: megabytes });
  return formatMessage('size.gigabytes', { value: Math.round(bytes / 1e7) / 100 });
}
