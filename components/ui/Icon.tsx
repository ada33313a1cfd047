import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import aksakIcons from '@/assets/fonts/AksakIcons.otf';
import { usePalette } from '@/components/theme/theme';

import { codePointOf, type IconName } from './iconNames';
import type { Tone } from './Text';

export type { IconName };

export const ICON_FONT = { AksakIcons: aksakIcons };

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}

export function Icon({ name, size = 22, tone = 'text' }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: palette[tone] }]}
    >
      {String.fromCodePoint(codePointOf(name))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'AksakIcons', fontWeight: 'normal', userSelect: 'none' },
});
