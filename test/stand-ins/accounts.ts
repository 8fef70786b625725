export function accountStandIns() {
  return {};
}
