export function accountAbilities() {
  return {};
}
