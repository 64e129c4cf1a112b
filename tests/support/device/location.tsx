// SCAFFOLD (compose)
export function createTestLocation() {
  return {};
}
