import type { InsightMedia } from '@wayleaf/domain';
import { StatusBar } from 'expo-status-bar';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MediaImage } from '@/components/media/MediaImage';
import { IconButton, ThemeScope } from '@/components/ui';
import { useMediaUrl } from '@/hooks/media/useMediaUrl';

interface FullScreenMediaProps {
  media: InsightMedia;
  label: string;
  onClose: () => void;
}

function FullScreenVideo({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer({ uri, useCaching: true }, (createdPlayer) => createdPlayer.play());
  return <VideoView player={player} style={{ width: '100%', height: '100%' }} />;
}

/** Shows one item uncropped; a video has sound and the platform's controls. */
export function FullScreenMedia({ media, label, onClose }: FullScreenMediaProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const videoUri = useMediaUrl(media.type === 'video' ? media.mediaId : null);
  return (
    <Modal animationType="fade" statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <ThemeScope scheme="dark" className="flex-1">
        <StatusBar style="light" />
        <View
          className="flex-1 bg-media-backdrop"
          style={{ paddingTop: top, paddingBottom: bottom }}
        >
          <IconButton icon="close" label="Close" className="m-1.5" onPress={onClose} />
          <View className="mb-14 flex-1">
            {videoUri && <FullScreenVideo uri={videoUri} />}
            {media.type === 'photo' && (
              <MediaImage
                mediaId={media.mediaId}
                variant="display"
                contentFit="contain"
                accessibilityLabel={label}
                className="flex-1"
              />
            )}
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
