export function createTestSharing() {
  return {
    shareLink: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    shareTextFile: jest.fn().mockResolvedValue(undefined),
    captureView: jest.fn().mockResolvedValue('file:///cache/capture.png'),
    openUrl: jest.fn().mockResolvedValue(undefined),
    openInMaps: jest.fn().mockResolvedValue(undefined),
  };
}
