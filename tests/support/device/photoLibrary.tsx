// SCAFFOLD (photoImport)
export function createTestPhotoLibrary() {
  return {};
}
