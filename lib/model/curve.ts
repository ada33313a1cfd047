import { z } from 'zod';

import { TENSION } from './limits';
import { numberWithin } from './record';

export const CURVE_TYPES = ['linear', 'easeIn', 'easeOut', 'sCurve', 'custom'] as const;

export const curveSchema = z.object({
  curveType: z.enum(CURVE_TYPES),
  curveTension: numberWithin(TENSION),
});

export type Curve = z.infer<typeof curveSchema>;
export type CurveType = Curve['curveType'];

export const LINEAR: Curve = { curveType: 'linear', curveTension: 0 };
