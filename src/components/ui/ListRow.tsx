import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Accent } from '@/hooks/ui/useAccentColors';

import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Draws `icon` in a disc of this colour. */
  accent?: Accent;
  leading?: ReactNode;
  value?: string;
  /** Rendered outside the pressable area, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Makes the row a radio option. */
  isSelected?: boolean;
  isPadded?: boolean;
  'aria-label'?: string;
  className?: string;
}

const CONTENT_CLASSES = 'min-h-[52px] flex-1 flex-row items-center gap-3 py-2';

export function ListRow({
  title,
  subtitle,
  icon,
  accent,
  leading,
  value,
  trailing,
  onPress,
  isSelected,
  hasChevron = !!onPress && !trailing && isSelected === undefined,
  isDestructive = false,
  isPadded = true,
  'aria-label': ariaLabel,
  className = '',
}: ListRowProps): ReactElement {
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {leading}
      {icon && accent && <IconDisc icon={icon} accent={accent} />}
      {icon && !accent && <Icon name={icon} size={22} tone={isDestructive ? 'danger' : 'body'} />}
      <View className="flex-1">
        <Text weight="semibold" tone={isDestructive ? 'danger' : 'default'} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="secondary" tone="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      )}
      {isOption && <SelectionMark isSelected={isSelected} />}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  return (
    <View className={`flex-row items-center gap-3 ${isPadded ? 'px-4' : ''} ${className}`}>
      {onPress ? (
        <Touchable
          role={isOption ? 'radio' : 'button'}
          aria-label={ariaLabel}
          aria-checked={isSelected}
          className={CONTENT_CLASSES}
          onPress={() => onPress()}
        >
          {content}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
