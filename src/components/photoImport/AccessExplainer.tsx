import { IMPORT_BATCH_MAX_PHOTOS } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import type { LibraryAccess } from '@/device/photoLibrary';
import { useChangeLibraryAccess } from '@/hooks/photoImport/useLibraryAccess';

import { ImportIntro, type IntroPoint } from './ImportIntro';

const POINTS: IntroPoint[] = [
  { icon: 'map-outline', text: 'Trips and cities come from when and where each photo was taken.' },
  { icon: 'cloud-upload-outline', text: 'No photo is uploaded until you save.' },
  {
    icon: 'lock-closed-outline',
    text: 'Trips start private, and uploads never carry your exact location.',
  },
];

interface AccessExplainerProps {
  access: LibraryAccess;
  /** Opens the system picker, which needs no permission. */
  onPickFiles: () => void;
}

/** Shown while the photo library can't be read. */
export function AccessExplainer({ access, onPickFiles }: AccessExplainerProps): ReactElement {
  const changeAccess = useChangeLibraryAccess();

  if (access === 'unavailable') {
    return (
      <ImportIntro
        title="Turn photos into trips"
        message={`Choose up to ${IMPORT_BATCH_MAX_PHOTOS} photos at a time, and Wayleaf puts them on your map.`}
        points={POINTS}
      >
        <Button label="Choose photos" icon="images-outline" onPress={onPickFiles} />
      </ImportIntro>
    );
  }

  const isDenied = access === 'denied';
  return (
    <ImportIntro
      title={isDenied ? 'Photo access is off' : 'Turn photos into trips'}
      message={
        isDenied
          ? 'Turn it on in Settings to browse by day. Photos chosen without access may lose their location.'
          : 'Let Wayleaf see your photos, and it puts your travels on the map.'
      }
      points={POINTS}
    >
      <Button
        label={isDenied ? 'Open Settings' : 'Continue'}
        onPress={() => changeAccess(isDenied ? 'openSettings' : 'requestAccess')}
      />
      {isDenied && (
        <Button
          label="Choose photos without access"
          variant="text"
          size="medium"
          onPress={onPickFiles}
        />
      )}
    </ImportIntro>
  );
}
