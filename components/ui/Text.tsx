import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { themed } from '@/components/theme/theme';
import { TYPE } from '@/components/theme/tokens';

import { withMusicSymbols } from './musicSymbols';

export type Tone = 'text' | 'secondary' | 'action' | 'onAction' | 'danger' | 'background';

interface Props extends TextProps {
  readonly variant?: keyof typeof TYPE;
  readonly tone?: Tone;
}

export function Text({ variant = 'body', tone, style, ...props }: Props): ReactNode {
  const tones = useTones();
  const colour = tones[tone ?? (variant === 'caption' ? 'secondary' : 'text')];
  return (
    <NativeText
      style={[styles.figures, styles[variant], colour, style]}
      {...withMusicSymbols(props)}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, figures: { fontVariant: ['tabular-nums'] } });

const useTones = themed((palette) => ({
  text: { color: palette.text },
  secondary: { color: palette.secondary },
  action: { color: palette.action },
  onAction: { color: palette.onAction },
  danger: { color: palette.danger },
  background: { color: palette.background },
}));
