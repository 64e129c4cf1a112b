import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Accent } from '@/hooks/ui/useAccentColors';

import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  icon?: IconName;
  /** Draws the row like a `ListRow`, with `icon` in a disc of this colour. */
  accent?: Accent;
  description?: string;
  isDisabled?: boolean;
  'aria-label'?: string;
  className?: string;
}

/** The whole row is the switch, because the system switch is smaller than a 44 dp target. */
export function SwitchRow({
  label,
  value,
  onValueChange,
  icon,
  accent,
  description,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  className = '',
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={ariaLabel}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      className={`min-h-11 flex-row items-center ${accent ? 'gap-3' : 'gap-2.5'} ${isDisabled ? 'opacity-50' : ''} ${className}`}
      onPress={() => {
        playHaptic('selection');
        onValueChange(!value);
      }}
    >
      {icon && accent && <IconDisc icon={icon} accent={accent} />}
      {icon && !accent && <Icon name={icon} size={18} tone="muted" />}
      <View className="flex-1 py-1.5">
        <Text weight={accent && 'semibold'}>{label}</Text>
        {!!description && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      <View
        className={`w-12 items-start rounded-full p-0.5 ${value ? 'bg-primary' : 'bg-border-strong'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-on-media" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
