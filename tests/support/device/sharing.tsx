// SCAFFOLD (ui)
export function createTestSharing() {
  return {};
}
