import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingDevice } from '@/device/sharing';

/**
 * `fileName` may come from a title that a user typed. It must not name another directory, and on
 * Android `java.net.URI` rejects brackets and carets, which expo-file-system leaves unescaped.
 */
const sanitizeFileName = (fileName: string): string => fileName.replace(/[/\\:*?"<>|#%[\]^]/g, '-');

export const phoneSharing: SharingDevice = {
  async shareLink({ url, message }) {
    // Android ignores `url`, so the link goes into the message.
    const text = message ? `${message}\n${url}` : url;
    await Share.share(Platform.OS === 'ios' ? { url, message } : { message: text });
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async shareTextFile(fileName, mimeType, text) {
    const file = new File(Paths.cache, sanitizeFileName(fileName));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async captureView(viewRef, { width, height }) {
    // view-shot takes points and returns a bare path on iOS; pixels and a file URI on Android.
    const isIos = Platform.OS === 'ios';
    const scale = isIos ? PixelRatio.get() : 1;
    const location = await captureRef(viewRef, {
      format: 'png',
      width: width / scale,
      height: height / scale,
    });
    return isIos ? `file://${location}` : location;
  },

  openUrl: (url) => Linking.openURL(url),

  openInMaps({ lat, lng, name }) {
    // encodeURIComponent keeps parentheses, which delimit the label in a geo URI.
    const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
        : `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
    );
  },
};
