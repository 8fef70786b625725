import type { EditorAbilities } from '../abilities/editor';

export const editorAbilities: EditorAbilities = {};
