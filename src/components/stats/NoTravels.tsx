import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, type IconName } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';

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
  const title = year ? `No ${subject} in ${year}` : `No ${subject} yet`;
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
