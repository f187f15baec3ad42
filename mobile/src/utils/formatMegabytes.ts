import { formatNumber } from './formatQuantities';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MIN_VISIBLE_MEGABYTES = 0.1;
const MIN_MEGABYTES_WITHOUT_FRACTION = 10;

/** "0 MB", "0.1 MB", "4.6 MB", "500 MB". A positive size never rounds to zero. */
export function formatMegabytes(sizeBytes: number, language: string): string {
  if (sizeBytes === 0) return '0 MB';
  const megabytes = Math.max(MIN_VISIBLE_MEGABYTES, sizeBytes / BYTES_PER_MEGABYTE);
  const fractionDigits = megabytes < MIN_MEGABYTES_WITHOUT_FRACTION ? 1 : 0;
  return `${formatNumber(megabytes, language, fractionDigits)} MB`;
}
