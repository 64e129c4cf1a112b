import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement } from 'react';

import { IconButton, type IconButtonProps } from './IconButton';

interface BackButtonProps extends Pick<IconButtonProps, 'variant' | 'className'> {
  icon?: 'back' | 'close';
  /** Defaults to leaving the screen. Required outside a navigator. */
  onPress?: () => void;
}

export function BackButton({ icon = 'back', onPress, ...props }: BackButtonProps): ReactElement {
  const navigation = use(NavigationContext);
  return (
    <IconButton
      icon={icon === 'back' ? 'chevron-back' : 'close'}
      label={icon === 'back' ? 'Back' : 'Close'}
      onPress={onPress ?? (() => navigation?.goBack())}
      {...props}
    />
  );
}
