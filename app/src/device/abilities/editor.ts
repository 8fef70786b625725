import type { RichText } from '@grief/shared/rich-text';
import type { ComponentType } from 'react';

export interface RichTextEditorProps {
  label: string;
  /** Read once. To show other words, give the editor a new `key`. */
  initial: RichText;
  /** Called with the whole text after each edit, and never for opening it or moving the caret. */
  onChange(body: RichText): void;
  placeholder?: string;
  /** Opens with the caret after the last word. */
  autoFocus?: boolean;
}

export interface EditorAbilities {
  /** A field, to go inside a `Screen`. */
  RichTextEditor: ComponentType<RichTextEditorProps>;
  /** Fetches the editor's code ahead of need, where it does not come with the app. */
  fetchEditor: (() => Promise<unknown>) | null;
}
