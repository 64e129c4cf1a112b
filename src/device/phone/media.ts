import { getRandomValues } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { MediaDevice, PickedFile } from '@/device/media';

import { phoneKeptFiles } from './keptFiles';
import { phoneMediaEncoder } from './mediaEncoder';

function toPickedFile(asset: ImagePickerAsset): PickedFile {
  return {
    uri: asset.uri,
    name: asset.fileName ?? new File(asset.uri).name,
    type: asset.type === 'video' ? 'video' : 'photo',
    sizeBytes: asset.fileSize ?? new File(asset.uri).size,
    durationSeconds: asset.duration ? asset.duration / 1000 : undefined,
    width: asset.width,
    height: asset.height,
    exif: asset.exif ?? null,
  };
}

export const phoneMedia: MediaDevice = {
  ...phoneKeptFiles,
  ...phoneMediaEncoder,

  async pickFiles({ types, allowsMultiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: types.map((type) => (type === 'video' ? 'videos' : 'images')),
      allowsMultipleSelection: allowsMultiple,
      // Android throws for a limit above the system's maximum.
      selectionLimit: 0,
      exif: true,
      // Android's newer Photo Picker removes GPS tags.
      legacy: true,
      // These three make the picker copy each file instead of re-encoding it.
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    });
    return assets?.map(toPickedFile) ?? [];
  },

  getFileSize: async (uri) => new File(uri).size,

  async putFile(url, file, { onProgress, signal }) {
    const { status } = await new File(file.uri).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': file.contentType },
      // iOS may defer a task of its default background session beyond the stall timeout.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
      signal,
    });
    return status;
  },

  async findCachedImage(cacheKey) {
    const path = await Image.getCachePathAsync(cacheKey);
    return path && `file://${path}`;
  },

  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },

  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
