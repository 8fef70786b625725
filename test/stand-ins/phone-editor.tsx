import { fromPlainText, toPlainText } from '@grief/shared/rich-text';
import { useState } from 'react';
import { Field } from '../../app/src/ui/field';

/** A plain text field where a phone has a web view. */
function RichTextEditor({ initial, onChange, ...props }) {
  const [text, setText] = useState(() => toPlainText(initial));
  function change(typed) {
    setText(typed);
    onChange(fromPlainText(typed));
  }
  return <Field {...props} multiline value={text} onChangeText={change} />;
}

export function editorAbilities() {
  return { RichTextEditor, fetchEditor: null };
}
