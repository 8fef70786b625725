export function aiStandIns() {
  return {};
}
