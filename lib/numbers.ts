/** Both ends are allowed. */
export interface Limits {
  readonly min: number;
  readonly max: number;
}

export function clamp(value: number, { min, max }: Limits): number {
  return Math.min(max, Math.max(min, value));
}

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** A whole number as in "2,000". `toLocaleString` would load a locale's data at start-up. */
export function withCommas(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}
