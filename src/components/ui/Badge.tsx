import { CATEGORY_LABELS, type Category } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AccentColors } from '@/constants/theme';
import { useAccentColors, type Accent } from '@/hooks/ui/useAccentColors';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

import { CATEGORY_ICONS } from './categoryIcons';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  className?: string;
}

function Pill({
  label,
  icon,
  color,
  tint,
  className = '',
}: BadgeProps & AccentColors): ReactElement {
  // The outer row keeps the pill at its content's width in a column, and centred in a row.
  return (
    <View className={`flex-row items-center ${className}`}>
      <View
        className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-1"
        style={{ backgroundColor: tint }}
      >
        {icon && <Icon name={icon} size={12} color={color} />}
        <Text variant="badge" color={color} numberOfLines={1} isCompact className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

export function Badge({
  accent = 'primary',
  ...props
}: BadgeProps & { accent?: Accent }): ReactElement {
  return <Pill {...useAccentColors(accent)} {...props} />;
}

/** A badge that stays legible on any photo. */
export function MediaBadge(props: BadgeProps): ReactElement {
  const { onMedia, scrim } = useThemeColors();
  return <Pill color={onMedia} tint={scrim} {...props} />;
}

export function CategoryBadge({
  category,
  className,
}: {
  category: Category;
  className?: string;
}): ReactElement {
  return (
    <Badge
      label={CATEGORY_LABELS[category]}
      icon={CATEGORY_ICONS[category]}
      accent={category}
      className={className}
    />
  );
}
