import type { UserSummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/media/Avatar';
import { LocalMediaImage } from '@/components/media/LocalMediaImage';
import { Button } from '@/components/ui';
import type { AvatarChange } from '@/hooks/accounts/useProfileForm';
import { useDependencies } from '@/hooks/common/useDependencies';
import { usePickMedia } from '@/hooks/media/usePickMedia';

const AVATAR_SIZE = 96;

interface AvatarFieldProps {
  user: UserSummary;
  value: AvatarChange;
  onChange: (change: AvatarChange) => void;
}

export function AvatarField({ user, value, onChange }: AvatarFieldProps): ReactElement {
  const { mediaStore } = useDependencies();
  const pickMedia = usePickMedia();
  const storedMediaId = value === undefined ? user.avatarMediaId : null;
  const hasPhoto = !!value || !!storedMediaId;

  async function pickPhoto(): Promise<void> {
    const [file] = await pickMedia({ types: ['photo'], maxCount: 1 });
    if (file) onChange({ ...file, mediaId: mediaStore.createId('public') });
  }

  return (
    <View className="items-center gap-3">
      {value ? (
        <View className="overflow-hidden rounded-full">
          <LocalMediaImage file={value} style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }} />
        </View>
      ) : (
        <Avatar user={{ ...user, avatarMediaId: storedMediaId }} size={AVATAR_SIZE} />
      )}
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          label={hasPhoto ? 'Change photo' : 'Add photo'}
          icon="camera-outline"
          variant="tinted"
          size="medium"
          onPress={pickPhoto}
        />
        {hasPhoto && (
          <Button
            label="Remove photo"
            variant="neutral"
            size="medium"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}
