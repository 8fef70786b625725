export function finderStandIns() {
  return {};
}
