import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  ListItemBridge,
  OrderedListBridge,
} from '@10play/tentap-editor';
import { MARKS, NODES } from '@grief/shared/rich-text-parts';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { FONTS } from '../../ui/tokens';
import { HEADING_LEVEL, PASTE_RULES } from '../editor/rules';
import { FONT_FILES } from '../font-files';

const BRIDGE_FOR = {
  heading: HeadingBridge.configureExtension({ levels: [HEADING_LEVEL] }),
  bulletList: BulletListBridge,
  orderedList: OrderedListBridge,
  listItem: ListItemBridge,
  blockquote: BlockquoteBridge,
  hardBreak: HardBreakBridge,
  bold: BoldBridge,
  italic: ItalicBridge,
};

export const BRIDGES = [CoreBridge, HistoryBridge, ...[...NODES, ...MARKS].map((name) => BRIDGE_FOR[name])];

export const EDITED = 'edited';

/**
 * Runs in tentap's page once its editor is ready. The page then sends the words with every edit: `getJSON` would
 * have to ask for them, and a screen that is left at once is no longer there to hear the answer.
 * Our own words go in as JSON, because an apostrophe in a bridge's settings breaks the script that tentap builds.
 */
export function setUpScript(label: string, placeholder: string): string {
  const attributes = { role: 'textbox', 'aria-label': label, 'aria-placeholder': placeholder };
  return `{
    const { editor } = document.querySelector('.ProseMirror');
    const transformPastedHTML = (pasted) =>
      ${JSON.stringify(PASTE_RULES)}.reduce((markup, [from, to]) => markup.replace(new RegExp(from, 'gi'), to), pasted);
    editor.view.setProps({ attributes: ${JSON.stringify(attributes)}, transformPastedHTML });
    editor.on('update', ({ transaction }) => {
      if (!transaction.docChanged) return;
      ReactNativeWebView.postMessage(JSON.stringify({ type: '${EDITED}', payload: editor.getJSON() }));
    });
    addEventListener('resize', () => editor.isFocused && editor.commands.scrollIntoView());
  } true;`;
}

async function fontFace(name: keyof typeof FONT_FILES): Promise<string> {
  const { localUri } = await Asset.fromModule(FONT_FILES[name]).downloadAsync();
  const data = await new File(localUri as string).base64();
  return `@font-face { font-family: ${name}; src: url(data:font/ttf;base64,${data}); }`;
}

let fonts: Promise<string> | undefined;

/** A web view cannot see the app's fonts. If they cannot be read, the system's serif will do. */
export function fontCss(): Promise<string> {
  return (fonts ??= Promise.all([FONTS.serif, FONTS.serifItalic, FONTS.serifBold].map(fontFace)).then(
    (faces) => faces.join(''),
    () => '',
  ));
}
