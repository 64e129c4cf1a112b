import { encodeMedia } from '@/services/media/encodeMedia';

import { browserMediaEncoder } from './mediaEncoder';

function encodeUndecodableImage(header) {
  globalThis.createImageBitmap = () => Promise.reject(new Error('Decoding failed.'));
  const uri = `data:application/octet-stream,${encodeURIComponent(header)}`;
  return encodeMedia(browserMediaEncoder, { uri, name: 'IMG_1', type: 'photo', sizeBytes: 12 });
}

describe('an undecodable image', () => {
  test('in HEIC format is reported as unsupported by the browser', async () => {
    await expect(encodeUndecodableImage('\0\0\0\x18ftypheic')).rejects.toMatchObject({
      details: {
        userMessage:
          "IMG_1 couldn't be read. This browser can't open HEIC photos. Choose a JPEG, or use the phone app.",
      },
    });
  });

  test('in another format is reported as damaged', async () => {
    await expect(encodeUndecodableImage('not an image')).rejects.toMatchObject({
      details: { userMessage: expect.stringContaining('may be damaged') },
    });
  });
});
