// SCAFFOLD (ui)
export function createTestDatePicker() {
  return {};
}
