export function photoAbilities() {
  return {};
}
