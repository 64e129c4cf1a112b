// SCAFFOLD (media)
export function createTestMedia() {
  return {};
}
