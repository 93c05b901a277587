import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';

interface PillProps extends Omit<ButtonProps, 'variant' | 'size'> {
  isSelected: boolean;
}

/** A small button that is either on or off. */
export function Pill({ isSelected, ...props }: PillProps): ReactElement {
  return (
    <Button
      size="small"
      variant={isSelected ? 'primary' : 'secondary'}
      aria-selected={isSelected}
      {...props}
    />
  );
}
