import type { Coordinate } from '@wayleaf/domain';
import { isRunningInExpoGo } from 'expo';
import { File } from 'expo-file-system';
import {
  addListener,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
  type PermissionResponse,
} from 'expo-media-library';
import { Linking, Platform } from 'react-native';

import type { LibraryAccess, PhotoLibrary } from '@/device/photoLibrary';

function toAccess({ granted, status, accessPrivileges }: PermissionResponse): LibraryAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

async function getLocation(assetId: string): Promise<Coordinate | null> {
  const location = await new Asset(assetId).getLocation();
  return location ? { lat: location.latitude, lng: location.longitude } : null;
}

export const phonePhotoLibrary: PhotoLibrary = {
  async getAccess() {
    // There the module throws on any request for photo access.
    if (Platform.OS === 'android' && isRunningInExpoGo()) return 'unavailable';
    return toAccess(await getPermissionsAsync(false, ['photo']));
  },

  requestAccess: async () => toAccess(await requestPermissionsAsync(false, ['photo'])),

  selectMorePhotos: () => presentPermissionsPicker(['photo']),

  openSettings: () => Linking.openSettings(),

  watchChanges(onChange) {
    const subscription = addListener(onChange);
    return () => subscription.remove();
  },

  async listAssets({ offset, limit }) {
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .offset(offset)
      .limit(limit)
      .exeForMetadata();
    return assets.map((asset) => ({
      id: asset.id,
      // An id is a `ph://` URI on iOS and a `content://` URI on Android; expo-image loads both.
      previewUri: asset.id,
      fileName: asset.filename ?? 'Photo',
      width: asset.width ?? 0,
      height: asset.height ?? 0,
      createdAt: asset.creationTime ?? null,
    }));
  },

  getLocation,

  isInCloud: async (assetId) => Platform.OS === 'ios' && new Asset(assetId).getIsInCloud(),

  async getExif(assetId) {
    const [tags, location] = await Promise.all([
      new Asset(assetId).getExif(),
      getLocation(assetId),
    ]);
    return {
      // iOS groups tags by directory; Android returns them flat, and without coordinates.
      ...tags,
      ...tags['{TIFF}'],
      ...tags['{Exif}'],
      // The library's location is signed, and includes a correction made in the Photos app.
      GPSLatitude: location?.lat,
      GPSLatitudeRef: undefined,
      GPSLongitude: location?.lng,
      GPSLongitudeRef: undefined,
    };
  },

  async getSizeBytes(assetId) {
    // The size of a file that cannot be read is null, or 0 on Android.
    return new File(await new Asset(assetId).getUri()).size || null;
  },

  getAssetUri: (assetId) => new Asset(assetId).getUri(),
};
