export function screeningStandIns() {
  return {};
}
