import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAccentColors } from '@/hooks/ui/useAccentColors';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

import type { LabeledAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  title?: string;
  message?: string;
  accent?: 'warning' | 'danger' | 'primary' | 'neutral';
  icon?: IconName;
  leading?: ReactNode;
  action?: LabeledAction;
  /** An edge-to-edge strip with `title` and `message` on one line. */
  isFullWidth?: boolean;
  className?: string;
}

export function Banner({
  title,
  message,
  accent = 'warning',
  icon,
  leading,
  action,
  isFullWidth = false,
  className = '',
}: BannerProps): ReactElement {
  const { color, tint } = useAccentColors(accent);
  const isLargeText = useIsLargeText();
  const isAlert = accent === 'warning' || accent === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('\n') : null);
  return (
    <View
      aria-live="polite"
      className={`min-h-11 flex-row items-center gap-x-2.5 ${isLargeText ? 'flex-wrap' : ''} ${isFullWidth ? 'px-4' : 'rounded-xl px-3.5 py-1'} ${className}`}
      style={{ backgroundColor: tint }}
    >
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <View className={`flex-1 py-2 ${isFullWidth ? 'flex-row flex-wrap gap-x-1' : ''}`}>
        {!!title && (
          <Text variant="label" color={color} className="shrink">
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="secondary" color={color} className="shrink">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          className={`min-h-11 min-w-11 items-end justify-center ${isLargeText ? 'w-full' : 'max-w-[40%]'}`}
          onPress={() => action.onPress()}
        >
          <Text variant="label" weight="bold" color={color} className="text-right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
