export function editorAbilities() {
  return {};
}
