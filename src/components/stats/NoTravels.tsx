import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, type IconName } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useIsUpdatingStats } from '@/hooks/stats/useIsUpdatingStats';

interface NoTravelsProps {
  userId: string;
  /** A plural noun, such as "countries". */
  subject: string;
  icon: IconName;
  year?: string | null;
}

export function NoTravels({ userId, subject, icon, year }: NoTravelsProps): ReactElement {
  const navigation = useNavigation();
  const isOwner = useAccount().uid === userId;
  const isUpdating = useIsUpdatingStats(userId);
  const title = year ? `No ${subject} in ${year}` : `No ${subject} yet`;
  if (isUpdating) {
    return (
      <EmptyState
        icon={icon}
        title="Updating your stats…"
        message="Your new trips will show up here in a moment."
      />
    );
  }
  if (!isOwner) {
    return <EmptyState icon={icon} title={title} message="Only public trips count here." />;
  }
  return (
    <EmptyState
      icon={icon}
      title={title}
      message="Import your travel photos and Wayleaf fills this in for you."
      action={{ label: 'Import photos', onPress: () => navigation.navigate('ImportPhotos') }}
    />
  );
}
