import { useEffect, useState, type ReactNode } from 'react';
import { Loading } from '../../ui/progress';
import type { EditorAbilities, RichTextEditorProps } from '../abilities/editor';

let fetched: typeof import('./tiptap-editor') | undefined;

/** tiptap is large, so it is fetched when someone first writes. */
function RichTextEditor(props: RichTextEditorProps): ReactNode {
  const [code, setCode] = useState(fetched);
  const [failure, setFailure] = useState<Error>();
  useEffect(
    () => void import('./tiptap-editor').then((loaded) => setCode((fetched = loaded)), setFailure),
    [],
  );
  if (failure) throw failure;
  return code ? <code.TiptapEditor {...props} /> : <Loading />;
}

export const editorAbilities: EditorAbilities = { RichTextEditor };
