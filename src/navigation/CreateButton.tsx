import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionSheet, Icon, Touchable, type SheetAction } from '@/components/ui';

/** The tab bar's centre button and its menu. */
export function CreateButton(): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const actions: SheetAction[] = [
    {
      label: 'New insight',
      description: 'Share a place worth knowing about',
      icon: 'bulb',
      accent: 'food',
      onPress: () => navigation.navigate('ComposeInsight'),
    },
    {
      label: 'Import photos',
      description: 'Turn your travel photos into trips',
      icon: 'images',
      accent: 'primary',
      onPress: () => navigation.navigate('ImportPhotos'),
    },
    {
      label: 'Add a past trip',
      description: 'Put a trip on your map without photos',
      icon: 'earth',
      accent: 'localEvents',
      onPress: () => navigation.navigate('AddPastTrip'),
    },
    {
      label: 'New plan',
      description: 'Collect places for your next trip',
      icon: 'calendar',
      accent: 'nightlife',
      onPress: () => navigation.navigate('PlanForm'),
    },
  ];
  return (
    <>
      <Touchable
        aria-label="Create"
        className="min-h-[52px] flex-1 items-center justify-center"
        onPress={() => setIsOpen(true)}
      >
        <View className="h-10 w-[54px] items-center justify-center rounded-xl bg-primary">
          <Icon name="add" size={26} tone="onPrimary" />
        </View>
      </Touchable>
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Create"
        actions={actions}
      />
    </>
  );
}
