export type EditorAbilities = object;
