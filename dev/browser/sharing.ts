import { captureRef } from 'react-native-view-shot';

import { showToast } from '@/components/ui';
import type { SharingDevice } from '@/device/sharing';

function saveToDownloads(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

// html2canvas finds a font's baseline with an inline image that it appends to the body. Tailwind's
// reset makes that image a block, which would shift and clip all captured text.
const BASELINE_PROBE_CSS = 'body > div > img { display: inline; }';
document.head.append(
  Object.assign(document.createElement('style'), { textContent: BASELINE_PROBE_CSS }),
);

/** Copies links to the clipboard and downloads files, in place of the system share sheet. */
export const browserSharing: SharingDevice = {
  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    showToast('Link copied');
  },
  shareFile: async (uri, mimeType) => saveToDownloads(uri, `wayleaf.${mimeType.split('/')[1]}`),
  shareTextFile: async (fileName, mimeType, text) =>
    saveToDownloads(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),
  captureView: (viewRef, size) =>
    captureRef(viewRef, { format: 'png', result: 'data-uri', ...size }),
  openUrl,
  openInMaps: ({ lat, lng }) =>
    openUrl(`https://www.google.com/maps/search/?api=1&query=${lat},${lng}`),
};
