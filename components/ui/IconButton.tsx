import type { ReactNode } from 'react';

import { themed } from '@/components/theme/theme';
import { RADIUS, TOUCH } from '@/components/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

export interface IconButtonProps extends TouchProps {
  readonly label: string;
  readonly icon: IconName;
  /** `main` is the one large button of a transport; `on` is a switch that is on. */
  readonly variant?: 'outline' | 'plain' | 'on' | 'main';
}

export function IconButton({
  label,
  icon,
  variant = 'outline',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const tone = variant === 'main' ? 'onAction' : variant === 'on' ? 'action' : 'text';
  return (
    <Touch aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon
        name={icon}
        size={variant === 'main' ? 32 : variant === 'plain' ? 24 : 20}
        tone={tone}
      />
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  plain: {},
  outline: { borderWidth: 1, borderColor: palette.line },
  on: { borderWidth: 2, borderColor: palette.action },
  main: { width: 72, height: 72, backgroundColor: palette.action },
}));
