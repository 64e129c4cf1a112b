import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_ICONS, Icon, Text } from '@/components/ui';
import { CATEGORY_COLORS, FLOATING_SHADOW, THEME_COLORS } from '@/constants/theme';
import type { MapMarker, MarkerAppearance } from '@/device/map';

/** The marker's touch target, centred on its coordinate. */
export const MARKER_SIZE = 52;

const DIAMETER_BY_TYPE = { number: 28, category: 36, cluster: 40, city: 16, pin: 36 };
const SELECTED_GROWTH = 10;
const MAX_CLUSTER_COUNT = 99;
// A marker keeps its colours in the dark theme, where its white ring sets it off from the map.
const { primary, onMedia } = THEME_COLORS.light;

function renderLabel(label: string | number): ReactElement {
  return (
    <Text variant="caption" weight="bold" color={onMedia} allowFontScaling={false}>
      {label}
    </Text>
  );
}

function renderContent(appearance: MarkerAppearance, iconSize: number): ReactNode {
  switch (appearance.type) {
    case 'number':
      return renderLabel(appearance.number);
    case 'cluster':
      return renderLabel(
        appearance.count > MAX_CLUSTER_COUNT ? `${MAX_CLUSTER_COUNT}+` : appearance.count,
      );
    case 'category':
      return <Icon name={CATEGORY_ICONS[appearance.category]} size={iconSize} color={onMedia} />;
    case 'pin':
      return <Icon name="location" size={iconSize} color={onMedia} />;
    case 'city':
      return null;
  }
}

export function MarkerView({
  appearance,
  isSelected,
}: Pick<MapMarker, 'appearance' | 'isSelected'>): ReactElement {
  const diameter = DIAMETER_BY_TYPE[appearance.type] + (isSelected ? SELECTED_GROWTH : 0);
  const backgroundColor =
    appearance.type === 'category' ? CATEGORY_COLORS.light[appearance.category].color : primary;
  return (
    <View
      collapsable={false}
      className="items-center justify-center"
      style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
    >
      <View
        className="items-center justify-center rounded-full"
        style={{
          width: diameter,
          height: diameter,
          backgroundColor,
          borderColor: onMedia,
          borderWidth: 2.5,
          ...FLOATING_SHADOW,
        }}
      >
        {renderContent(appearance, Math.round(diameter * 0.46))}
      </View>
    </View>
  );
}
