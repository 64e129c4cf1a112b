import type { Coordinate } from '@wayleaf/domain';
import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface SharingDevice {
  shareLink(link: { url: string; message?: string }): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareTextFile(fileName: string, mimeType: string, text: string): Promise<void>;
  /** Returns the URI of a PNG of `size` pixels. The view needs `collapsable={false}`. */
  captureView(
    viewRef: RefObject<View | null>,
    size: { width: number; height: number },
  ): Promise<string>;
  openUrl(url: string): Promise<void>;
  openInMaps(place: Coordinate & { name: string }): Promise<void>;
}
