import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a Pressable with a role and pressed feedback. */
export function Touchable({
  role = 'button',
  className = '',
  ...props
}: PressableProps): ReactElement {
  return <Pressable role={role} className={`active:opacity-60 ${className}`} {...props} />;
}
