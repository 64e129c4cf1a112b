import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';

import { CreateButton } from './CreateButton';
import type { TabParams } from './types';

const TAB_ICONS: Record<keyof TabParams, { selected: IconName; unselected: IconName }> = {
  Discover: { selected: 'compass', unselected: 'compass-outline' },
  Guides: { selected: 'book', unselected: 'book-outline' },
  Plans: { selected: 'calendar', unselected: 'calendar-outline' },
  Profile: { selected: 'person', unselected: 'person-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const tone = isSelected ? 'primary' : 'muted';
    const icons = TAB_ICONS[route.name as keyof TabParams];
    const selectTab = (): void => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={route.name}
        aria-selected={isSelected}
        className="min-h-[52px] flex-1 items-center justify-center gap-0.5"
        onPress={selectTab}
      >
        <Icon name={isSelected ? icons.selected : icons.unselected} size={24} tone={tone} />
        <Text variant="badge" tone={tone} numberOfLines={1} isCompact adjustsFontSizeToFit>
          {route.name}
        </Text>
      </Touchable>
    );
  });

  // A tab list may contain only tabs, so the create button sits between two lists.
  return (
    <View
      className="flex-row border-t border-border bg-surface pt-0.5"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="flex-[2] flex-row">
        {tabs.slice(0, 2)}
      </View>
      <CreateButton />
      <View role="tablist" className="flex-[2] flex-row">
        {tabs.slice(2)}
      </View>
    </View>
  );
}
