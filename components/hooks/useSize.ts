import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** A view's size once it has been laid out. A hidden view keeps the size that it had. */
export function useSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, onLayout];
}
