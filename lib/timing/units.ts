declare const unit: unique symbol;

export type Bpm = number & { readonly [unit]: 'bpm' };
export type Seconds = number & { readonly [unit]: 'seconds' };

export function bpm(value: number): Bpm {
  return value as Bpm;
}

export function seconds(value: number): Seconds {
  return value as Seconds;
}
