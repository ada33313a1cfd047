import { useLayoutEffect, useRef, useState, type Ref } from 'react';
import type { HostInstance, LayoutChangeEvent } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

interface Measured {
  readonly ref: Ref<HostInstance>;
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of the view that takes the props. A hidden view keeps the size that it had. */
export function useSize(): [Size | undefined, Measured] {
  const [size, setSize] = useState<Size>();
  const ref = useRef<HostInstance>(null);

  // The first layout event comes a frame late, which would show the view empty.
  useLayoutEffect(() => {
    const view = ref.current;
    if (view) setSize(resizedTo({ width: view.offsetWidth, height: view.offsetHeight }));
  }, []);

  return [size, { ref, onLayout: ({ nativeEvent }) => setSize(resizedTo(nativeEvent.layout)) }];
}

function resizedTo({ width, height }: Size): (before: Size | undefined) => Size | undefined {
  return (before) =>
    width > 0 && (width !== before?.width || height !== before.height) ? { width, height } : before;
}
