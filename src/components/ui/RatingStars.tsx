import { formatQuantity } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/hooks/ui/useThemeColors';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const RATINGS = [1, 2, 3, 4, 5];

interface RatingProps {
  value: number | null | undefined;
  className?: string;
}

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon name={isFilled ? 'star' : 'star-outline'} size={size} color={useThemeColors().star} />
  );
}

export function RatingStars({
  value,
  size = 15,
  className = '',
}: RatingProps & { size?: number }): ReactElement | null {
  if (!value) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${value} out of 5`}
      className={`flex-row gap-px ${className}`}
    >
      {RATINGS.map((rating) => (
        <Star key={rating} isFilled={rating <= Math.round(value)} size={size} />
      ))}
    </View>
  );
}

/** Pressing the selected star clears the rating. */
export function RatingInput({
  value,
  onChange,
  className = '',
}: RatingProps & { onChange: (value: number | null) => void }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Rating" className={`flex-row ${className}`}>
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-label={formatQuantity(rating, 'star')}
          aria-checked={rating === value}
          className="h-11 w-11 items-center justify-center"
          onPress={() => onChange(rating === value ? null : rating)}
        >
          <Star isFilled={rating <= (value ?? 0)} size={30} />
        </Touchable>
      ))}
    </View>
  );
}
