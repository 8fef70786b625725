import { type RichText } from '@grief/shared/rich-text';
import { MARKS, NODES } from '@grief/shared/rich-text-parts';
import { EditorContent, useEditor, useEditorState, type Editor, type UseEditorOptions } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Labelled } from '../../ui/field';
import { useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import type { RichTextEditorProps } from '../abilities/editor';
import { editorCss, HEADING_LEVEL, PASTE_RULES } from '../editor/rules';
import { Toolbar } from '../editor/toolbar';

const ALLOWED: string[] = ['doc', 'paragraph', 'text', ...NODES, ...MARKS];

const extensions = [
  StarterKit.extend({
    addExtensions() {
      return (this.parent?.() ?? []).filter(
        ({ type, name }) => type === 'extension' || ALLOWED.includes(name),
      );
    },
    // A trailing paragraph would be added on the first click, and so change an entry that was only being read.
  }).configure({ heading: { levels: [HEADING_LEVEL] }, trailingNode: false }),
];

const FRAME_CSS = `
  .editor { background: var(--surface); border: 1px solid var(--outline); border-radius: ${RADIUS.control}px; }
  .editor:has(.ProseMirror-focused) { outline: 3px solid var(--primary); outline-offset: 2px; }
  .editor .ProseMirror { min-height: 300px; outline: none; }
  .editor-tools { top: 0; z-index: 1; background: inherit; border-radius: ${RADIUS.control}px ${RADIUS.control}px 0 0; }
`;

export function TiptapEditor({
  label,
  initial,
  onChange,
  placeholder = '',
  autoFocus,
}: RichTextEditorProps): ReactNode {
  const theme = useTheme();
  const [content] = useState(initial);
  const editorProps = useMemo(
    (): UseEditorOptions['editorProps'] => ({
      attributes: {
        role: 'textbox',
        'aria-multiline': 'true',
        'aria-label': label,
        'aria-placeholder': placeholder,
      },
      transformPastedHTML: (pasted) =>
        PASTE_RULES.reduce((markup, [from, to]) => markup.replace(new RegExp(from, 'gi'), to), pasted),
      // Tab always leaves the editor. In a list it would otherwise indent the item, or with Shift take it out.
      handleDOMEvents: { keydown: (_view, { key }) => key === 'Tab' },
      // Keeps the caret clear of the toolbar above and of a keyboard below.
      scrollThreshold: { top: 64, bottom: 24, left: 0, right: 0 },
      scrollMargin: { top: 72, bottom: 40, left: 0, right: 0 },
    }),
    [label, placeholder],
  );
  const editor = useEditor({
    extensions,
    content,
    autofocus: autoFocus ? 'end' : false,
    editorProps,
    onUpdate: ({ editor }) => onChange(editor.getJSON() as RichText),
  });
  const active = useEditorState({
    editor,
    selector: ({ editor }) => ALLOWED.filter((name) => editor.isActive(name)),
  });
  useCaretInView(editor);

  const edit = (): ReturnType<typeof editor.chain> => editor.chain().focus();
  const tools = {
    Bold: { active: active.includes('bold'), run: () => edit().toggleBold().run() },
    Italic: { active: active.includes('italic'), run: () => edit().toggleItalic().run() },
    Heading: {
      active: active.includes('heading'),
      run: () => edit().toggleHeading({ level: HEADING_LEVEL }).run(),
    },
    List: { active: active.includes('bulletList'), run: () => edit().toggleBulletList().run() },
    Undo: { run: () => edit().undo().run() },
  };

  return (
    <Labelled label={label}>
      <style>{editorCss(theme) + FRAME_CSS}</style>
      <div className="editor">
        <div
          className="editor-tools"
          // With very large text it would cover half of a small screen.
          style={{ position: theme.textScale < 1.3 ? 'sticky' : 'static' }}
          // The caret, and with it a phone's keyboard, stays where it is.
          onMouseDownCapture={(event) => event.preventDefault()}
        >
          <Toolbar tools={tools} />
        </div>
        <EditorContent editor={editor} />
      </div>
    </Labelled>
  );
}

/** A keyboard that opens makes the window shorter, which can leave the caret under it. */
function useCaretInView(editor: Editor): void {
  useEffect(() => {
    const reveal = (): unknown => editor.isFocused && editor.commands.scrollIntoView();
    addEventListener('resize', reveal);
    return () => removeEventListener('resize', reveal);
  }, [editor]);
}
