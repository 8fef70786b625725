export function vaultAbilities() {
  return {};
}
