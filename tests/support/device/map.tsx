// SCAFFOLD (geo)
export function createTestMap() {
  return {};
}
