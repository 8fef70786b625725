import {
  CoreEditorActionType,
  RichText as Page,
  useBridgeState,
  useEditorBridge,
} from '@10play/tentap-editor';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { WebViewMessageEvent } from 'react-native-webview';
import { Labelled } from '../../ui/field';
import { useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import type { EditorAbilities, RichTextEditorProps } from '../abilities/editor';
import { editorCss, HEADING_LEVEL } from '../editor/rules';
import { Toolbar } from '../editor/toolbar';
import { useRoomAboveKeyboard } from './editor-keyboard';
import { BRIDGES, EDITED, fontCss, setUpScript } from './editor-page';

const RESTING_HEIGHT = 420;
const CLEAR = { webview: { backgroundColor: 'transparent' } };

/** The system may end a web view's process to free memory. A new one then starts from the latest words. */
function RichTextEditor({ initial, onChange, ...props }: RichTextEditorProps): ReactNode {
  const latest = useRef(initial);
  const [start, setStart] = useState({ count: 0, body: initial });
  return (
    <TentapEditor
      {...props}
      key={start.count}
      initial={start.body}
      onChange={(body) => onChange((latest.current = body))}
      onEnded={() => setStart({ count: start.count + 1, body: latest.current })}
    />
  );
}

function TentapEditor({
  label,
  initial,
  onChange,
  placeholder = '',
  autoFocus,
  onEnded,
}: RichTextEditorProps & { onEnded: () => void }): ReactNode {
  const theme = useTheme();
  const bridge = useEditorBridge({
    bridgeExtensions: BRIDGES,
    initialContent: initial,
    autofocus: autoFocus,
    disableColorHighlight: true,
    theme: CLEAR,
  });
  // Each render makes a new bridge to the same page, and on Android each new one would reset the editor's options.
  const [editor] = useState(bridge);
  const { injectCSS } = editor;
  const state = useBridgeState(editor);
  const { frame, room } = useRoomAboveKeyboard(state.isFocused);
  // On iOS tentap loads its page twice.
  const [loads, setLoads] = useState(0);

  useEffect(() => void (loads && injectCSS(editorCss(theme), 'look')), [injectCSS, loads, theme]);
  useEffect(() => void (loads && fontCss().then((css) => injectCSS(css, 'fonts'))), [injectCSS, loads]);

  function hear({ nativeEvent }: WebViewMessageEvent): void {
    const { type, payload } = JSON.parse(nativeEvent.data);
    if (type === EDITED) onChange(payload);
    if (type !== CoreEditorActionType.EditorReady) return;
    editor.injectJS(setUpScript(label, placeholder));
    setLoads((count) => count + 1);
  }

  const tools = {
    Bold: { active: Boolean(state.isBoldActive), run: editor.toggleBold },
    Italic: { active: Boolean(state.isItalicActive), run: editor.toggleItalic },
    Heading: { active: Boolean(state.headingLevel), run: () => editor.toggleHeading(HEADING_LEVEL) },
    List: { active: Boolean(state.isBulletListActive), run: editor.toggleBulletList },
    Undo: { run: editor.undo },
  };

  return (
    <Labelled label={label}>
      <View
        ref={frame}
        style={[
          { height: room ?? RESTING_HEIGHT, overflow: 'hidden', backgroundColor: theme.colors.surface },
          { borderWidth: 1, borderColor: theme.colors.outline, borderRadius: RADIUS.control },
        ]}
      >
        <Toolbar tools={tools} />
        <View style={{ flex: 1, opacity: loads ? 1 : 0 }}>
          <Page
            editor={editor}
            onMessage={hear}
            exclusivelyUseCustomOnMessage={false}
            onContentProcessDidTerminate={onEnded}
            onRenderProcessGone={onEnded}
            nestedScrollEnabled
            // Its Done button is the only way to put the keyboard away on an iPhone.
            hideKeyboardAccessoryView={false}
            // The page's styles already follow the reader's text size.
            textZoom={100}
          />
        </View>
      </View>
    </Labelled>
  );
}

export const editorAbilities: EditorAbilities = { RichTextEditor, fetchEditor: null };
