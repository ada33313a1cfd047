import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from '@/components/theme/theme';

import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}

export function Icon({ name, size = 22, tone = 'text' }: Props): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />;
}
