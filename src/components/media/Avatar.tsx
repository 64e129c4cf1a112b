import { hashText, INTERESTS, type User } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useAccentColors } from '@/hooks/ui/useAccentColors';

import { MediaImage } from './MediaImage';

const FONT_SIZE_RATIO = 0.42;

interface AvatarProps {
  user: Pick<User, 'username' | 'avatarMediaId'>;
  size?: number;
  className?: string;
}

function Initial({ username, size }: { username: string; size: number }): ReactElement {
  const { color, tint } = useAccentColors(INTERESTS[hashText(username) % INTERESTS.length]);
  return (
    <View className="flex-1 items-center justify-center" style={{ backgroundColor: tint }}>
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size }}
      >
        {/[a-z0-9]/i.exec(username)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}

/** Decorative: the username is expected beside it. */
export function Avatar({ user, size = 40, className = '' }: AvatarProps): ReactElement {
  return (
    <MediaImage
      mediaId={user.avatarMediaId}
      variant="thumbnail"
      className={`rounded-full ${className}`}
      style={{ width: size, height: size }}
      hasPlaceholder
      fallback={<Initial username={user.username} size={size} />}
    />
  );
}
