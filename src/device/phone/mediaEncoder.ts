import {
  blankVideoLocation,
  fitImageSize,
  type ImageEncoding,
  type RandomAccessFile,
} from '@wayleaf/domain';
import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { EncodedFile, MediaEncoder } from '@/device/media';

/** A decoded 12-megapixel photo holds 48 MB, so native objects are not left to the collector. */
async function withNativeObject<NativeObject extends { release(): void }, Result>(
  nativeObject: NativeObject,
  action: (nativeObject: NativeObject) => Promise<Result>,
): Promise<Result> {
  try {
    return await action(nativeObject);
  } finally {
    nativeObject.release();
  }
}

/** The manipulator applies the orientation on load and saves pixels only, without metadata. */
function saveJpeg(
  image: ImageRef | VideoThumbnail,
  { maxEdge, quality }: ImageEncoding,
): Promise<EncodedFile> {
  return withNativeObject(ImageManipulator.manipulate(image), async (context) => {
    const resizedImage = await context.resize(fitImageSize(image, maxEdge)).renderAsync();
    const { uri } = await withNativeObject(resizedImage, () =>
      resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    );
    return { uri, sizeBytes: new File(uri).size, contentType: 'image/jpeg' };
  });
}

/** On iOS, `replaceAsync` resolves before the player has the video, so this waits for its status. */
function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`Loading uri=${uri} failed: ${error?.message}`));
    });
    player.replaceAsync(uri).catch(reject);
  });
}

function adaptFileHandle(handle: FileHandle, size: number): RandomAccessFile {
  return {
    size,
    read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    write(offset, bytes) {
      handle.offset = offset;
      handle.writeBytes(bytes);
    },
  };
}

export const phoneMediaEncoder: MediaEncoder = {
  encodeImage: (uri, encodings) =>
    withNativeObject(ImageManipulator.manipulate(uri), async (context) =>
      withNativeObject(await context.renderAsync(), (image) =>
        Promise.all(encodings.map((encoding) => saveJpeg(image, encoding))),
      ),
    ),

  encodeVideoPoster: (uri, encoding) =>
    withNativeObject(createVideoPlayer(null), async (player) => {
      await loadVideo(player, uri);
      const [frame] = await player.generateThumbnailsAsync([0]);
      return withNativeObject(frame, () => saveJpeg(frame, encoding));
    }),

  async copyVideoWithoutLocation(uri) {
    const copy = new File(Paths.cache, `${randomUUID()}.video`);
    await new File(uri).copy(copy);
    const handle = copy.open(FileMode.ReadWrite);
    try {
      const contentType = blankVideoLocation(adaptFileHandle(handle, copy.size));
      return { uri: copy.uri, sizeBytes: copy.size, contentType };
    } catch (error) {
      copy.delete();
      throw error;
    } finally {
      handle.close();
    }
  },

  releaseFile({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
