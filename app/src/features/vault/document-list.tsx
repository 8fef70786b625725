import FileText from 'lucide-react-native/icons/file-text';
import Picture from 'lucide-react-native/icons/image';
import { memo, useState, type ReactNode } from 'react';
import type { VaultView } from '../../data/vault/view';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { Choice } from '../../ui/choice';
import { Field } from '../../ui/field';
import { IconBadge } from '../../ui/icon';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { folded, foldersOf, readersOf } from './labels';

/** Up to this many are quicker to look through than to search. */
const FEW = 8;
const PAGE = 40;

/** Not drawn again at each step of an upload's progress. */
export const DocumentList = memo(function DocumentList({
  view: { documents, state },
}: {
  view: VaultView;
}): ReactNode {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<string | null>(null);
  const [most, setMost] = useState(PAGE);

  const many = documents.length > FEW;
  const folders = foldersOf(documents);
  const open = (many && folders.find((folder) => folder === chosen)) || null;
  const words = many ? folded(search).split(/\s+/) : [];
  const matching = documents.filter(({ name, folder }) =>
    words.every((word) => folded(`${name} ${folder}`).includes(word)),
  );
  const found = (open ? [open] : folders).flatMap((folder) =>
    matching.filter((each) => each.folder === folder),
  );
  const shown = found.slice(0, most);

  return (
    <>
      {many && <Field label="Find a document" value={search} onChangeText={setSearch} autoCorrect={false} />}
      {many && folders.length > 1 && (
        <Choice
          chips
          labelHidden
          label="Folder"
          options={[
            { value: null, label: 'All folders' },
            ...folders.map((folder) => ({ value: folder, label: folder })),
          ]}
          value={open}
          onChange={setChosen}
        />
      )}
      <Notice text={many && found.length === 0 && 'No document here has those words in its name.'} />
      {foldersOf(shown).map((folder) => (
        <Section key={folder} title={folder}>
          {shown
            .filter((document) => document.folder === folder)
            .map((document) => (
              <Row
                key={document.id}
                title={document.name}
                titleVariant="name"
                hint={readersOf(document, state)}
                leading={<IconBadge glyph={document.type === 'pdf' ? FileText : Picture} />}
                to={{ screen: 'VaultDocument', params: { id: document.id } }}
              />
            ))}
        </Section>
      ))}
      {found.length > most && <Button label="Show more" onPress={() => setMost(most + PAGE)} />}
    </>
  );
});
