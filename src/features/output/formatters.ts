const MB_PER_GB = 1024;

export function formatNumber(value: number, locale: string, fractionDigitCount = 0): string {
  return value.toLocaleString(locale, {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
}

export function formatBitrate(bitsPerSecond: number, locale: string): string {
  return `${formatNumber(bitsPerSecond / 1_000_000, locale, 1)} Mb/s`;
}

export function formatDiskSpace(sizeMb: number, locale: string): string {
  const sizeGb = sizeMb / MB_PER_GB;
  if (sizeGb < 1) return `${formatNumber(sizeMb, locale)} MB`;
  return `${formatNumber(sizeGb, locale, sizeGb < 10 ? 1 : 0)} GB`;
}
