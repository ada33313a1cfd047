import type { ReactNode } from 'react';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE, TOUCH } from '@/components/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touch, type TouchProps } from './Touch';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'plain' | 'quiet';

const TONES: Readonly<Record<ButtonVariant, Tone>> = {
  primary: 'onAction',
  outline: 'text',
  danger: 'danger',
  plain: 'action',
  quiet: 'secondary',
};

interface Props extends TouchProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly variant?: ButtonVariant;
}

export function Button({ label, icon, variant = 'outline', style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touch style={[styles.button, styles[variant], style]} {...props}>
      {icon && <Icon name={icon} size={20} tone={TONES[variant]} />}
      <Text variant="strong" tone={TONES[variant]} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const TEXT_ONLY = {
  minHeight: TOUCH,
  minWidth: TOUCH,
  paddingHorizontal: SPACE.xs,
  borderRadius: RADIUS.control,
};

const useStyles = themed((palette) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.action },
  outline: { borderWidth: 1, borderColor: palette.line },
  danger: { borderWidth: 1, borderColor: palette.line },
  plain: TEXT_ONLY,
  quiet: TEXT_ONLY,
}));
