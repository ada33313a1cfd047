import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSize } from '@/components/hooks/useSize';

import type { Lane } from './cells';
import { Grid } from './Grid';
import { fittedLayout } from './layout';

/** A lit grid for a sheet. Its height is fixed, so that no control moves when the bar changes. */
export function Picture({
  lane,
  height,
}: {
  readonly lane: Lane;
  readonly height: number;
}): ReactNode {
  const [size, measured] = useSize();
  return (
    <View style={{ height }} {...measured}>
      {size && <Grid lane={lane} layout={fittedLayout(lane, size)} />}
    </View>
  );
}
