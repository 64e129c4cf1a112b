import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Accent } from '@/hooks/ui/useAccentColors';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AccordionProps extends PropsWithChildren {
  title: string;
  /** One line, shown while collapsed. */
  preview?: string;
  icon: IconName;
  accent?: Accent;
  isInitiallyExpanded?: boolean;
  className?: string;
}

export function Accordion({
  title,
  preview,
  icon,
  accent,
  isInitiallyExpanded = false,
  className,
  children,
}: AccordionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card isPadded={false} className={className}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        className="flex-row items-center gap-3 px-3.5 py-3"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <IconDisc icon={icon} accent={accent} />
        <View className="flex-1">
          <Text variant="headline">{title}</Text>
          {!isExpanded && !!preview && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {preview}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Touchable>
      {isExpanded && <View className="gap-3 px-3.5 pb-3.5">{children}</View>}
    </Card>
  );
}
