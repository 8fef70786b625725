import type { ReactNode } from 'react';
import { Choice } from '../../ui/choice';
import { Field } from '../../ui/field';
import { folded, foldersOf } from './labels';

export const USUAL_FOLDER = 'Other papers';
const SUGGESTED = ['Certificates', 'Will and estate', 'Money and insurance', 'Funeral'];

interface FolderChoice {
  name: string;
  isNew: boolean;
}

function foldersOnOffer(documents: { folder: string }[]): string[] {
  const own = foldersOf(documents).filter((folder) => folder !== USUAL_FOLDER);
  return [...new Set([...SUGGESTED, ...own, USUAL_FOLDER])];
}

/** Typing "certificates" makes no second folder beside "Certificates". */
export function folderNamed({ name }: FolderChoice, documents: { folder: string }[]): string {
  return foldersOnOffer(documents).find((folder) => folded(folder) === folded(name)) ?? name;
}

interface Props {
  documents: { folder: string }[];
  value: FolderChoice;
  onChange(value: FolderChoice): void;
}

export function FolderField({ documents, value, onChange }: Props): ReactNode {
  const options = foldersOnOffer(documents).map((folder) => ({ value: folder, label: folder }));
  return (
    <>
      <Choice
        weighty
        chips
        label="Folder"
        options={[...options, { value: '', label: 'A new folder' }]}
        value={value.isNew ? '' : value.name}
        onChange={(name) => onChange({ name, isNew: name === '' })}
      />
      {value.isNew && (
        <Field
          serif
          label="Name of the new folder"
          value={value.name}
          onChangeText={(name) => onChange({ name, isNew: true })}
        />
      )}
    </>
  );
}
