import { useEffect, useState, type ReactNode } from 'react';
import { Loading } from '../../ui/progress';
import type { EditorAbilities, RichTextEditorProps } from '../abilities/editor';

let fetched: typeof import('./tiptap-editor') | undefined;

/** tiptap is large, so it is not part of the first download. */
async function fetchEditor(): Promise<typeof fetched> {
  return (fetched ??= await import('./tiptap-editor'));
}

function RichTextEditor(props: RichTextEditorProps): ReactNode {
  const [code, setCode] = useState(fetched);
  const [failure, setFailure] = useState<Error>();
  useEffect(() => void fetchEditor().then(setCode, setFailure), []);
  if (failure) throw failure;
  return code ? <code.TiptapEditor {...props} /> : <Loading />;
}

export const editorAbilities: EditorAbilities = { RichTextEditor, fetchEditor };
