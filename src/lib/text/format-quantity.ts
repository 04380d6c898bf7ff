const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString('en-US', { maximumFractionDigits });
}

/** Returns "1 device" or "3 devices". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "1.8 GB", in the decimal units that providers bill by. */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${formatNumber(value, value < 10 ? 1 : 0)} ${BYTE_UNITS[unitIndex]}`;
}

/** Rounds `value` and writes its sign as U+2212, which screen readers read as "minus". */
export function formatSigned(value: number): string {
  return formatNumber(value).replace('-', '−');
}

export function formatDbm(signalDbm: number): string {
  return `${formatSigned(signalDbm)} dBm`;
}

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
