import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { ListRow, SwitchRow } from '@/components/ui';
import { usePendingUploadCount } from '@/hooks/media/useUploadQueue';
import { useWifiOnlyUploads } from '@/hooks/media/useWifiOnlyUploads';

import { SettingsSection } from './SettingsSection';

export function UploadSettings(): ReactElement {
  const navigation = useNavigation();
  const { isWifiOnly, setIsWifiOnly } = useWifiOnlyUploads();
  const pendingUploadCount = usePendingUploadCount();
  return (
    <SettingsSection title="Photos">
      <ListRow
        title="Uploads"
        subtitle={
          pendingUploadCount > 0 ? `${formatCount(pendingUploadCount)} waiting` : 'Nothing waiting'
        }
        icon="cloud-upload"
        accent="hiddenGems"
        onPress={() => navigation.navigate('Uploads')}
      />
      <SwitchRow
        label="Upload on Wi-Fi only"
        description="Keeps trip photos off mobile data"
        icon="wifi"
        accent="outdoors"
        value={isWifiOnly}
        onValueChange={setIsWifiOnly}
        className="px-4 py-0.5"
      />
    </SettingsSection>
  );
}
