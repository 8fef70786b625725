import { excerptOf, toPlainText } from '@grief/shared/rich-text';
import { countWords } from '@grief/shared/tributes/plain-draft';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { describeProgress } from '../../data/ai';
import { CrisisCard } from '../../data/crisis-card';
import type { OpenDraft } from '../../data/records/hooks';
import { PageActions } from '../../data/records/page-fields';
import { SaveStatus } from '../../data/records/save-status';
import { useAction } from '../../data/use-action';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Inline, Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { describeLength, titleOf, tributeOnPaper } from './tribute';
import type { Drafting } from './use-drafting';

interface Props {
  draft: OpenDraft<'tributeDraft'>;
  drafting: Drafting;
  onChangeAnswers: () => void;
}

export function DraftPage({ draft, drafting, onChangeAnswers }: Props): ReactNode {
  const { RichTextEditor, copy, share, print, toast } = useDevice();
  const { live, risk, excuse, edition } = drafting;
  const tribute = draft.value;
  const send = useAction((how: (words: string) => Promise<void>) =>
    how(toPlainText(tribute.body).replace(/\n+/g, '\n\n')),
  );

  if (live) {
    return (
      <Screen title={titleOf(tribute)}>
        <CrisisCard risk={risk} />
        <Notice text={describeProgress(live.progress)}>
          <Button kind="quiet" label="Stop, and use my own words" onPress={drafting.stop} />
        </Notice>
        <Card>
          {live.text.split('\n').map((paragraph, index) => (
            <Text key={index} variant="reading">
              {paragraph}
            </Text>
          ))}
        </Card>
      </Screen>
    );
  }
  return (
    <Screen key={edition} title={titleOf(tribute)}>
      <CrisisCard risk={risk} />
      <Notice
        icon={Info}
        text={
          excuse ??
          (tribute.byAi &&
            'An AI drafted this from your answers. Please read every line, and change whatever is not right.')
        }
      />
      <Stack gap={8}>
        <RichTextEditor
          label="Your draft"
          initial={tribute.body}
          onChange={(body) => draft.change({ body })}
        />
        <Text variant="small" color="textSoft">
          {describeLength(tribute)}
        </Text>
        <SaveStatus draft={draft} />
      </Stack>
      <PageActions draft={draft} noun="draft" list="Tributes">
        <Notice tone="danger" text={send.error} />
        <Inline>
          <Button
            icon={Copy}
            label="Copy"
            onPress={() => send.run((words) => copy(words).then(() => toast('Copied.')))}
            style={{ flexGrow: 1 }}
          />
          {share && (
            <Button icon={Share} label="Share" onPress={() => send.run(share)} style={{ flexGrow: 1 }} />
          )}
          <Button
            icon={Printer}
            label={tribute.type === 'eulogy' ? 'Print in large type' : 'Print or save as PDF'}
            onPress={() => send.run(() => print(tributeOnPaper(tribute)))}
            style={{ flexGrow: 1 }}
          />
        </Inline>
        <Button label="Change my answers, or draft again" onPress={onChangeAnswers} />
      </PageActions>
      {tribute.earlier.length > 0 && (
        <Section title="Earlier versions">
          {tribute.earlier.map((version) => (
            <Card key={version.keptAt} style={{ gap: 4, paddingBottom: 8 }}>
              <Text variant="small" color="textSoft">
                {`Kept ${new Date(version.keptAt).toLocaleString(undefined, { day: 'numeric', month: 'long', hour: 'numeric', minute: '2-digit' })}, ${countWords(toPlainText(version.body))} words`}
              </Text>
              <Text variant="excerpt">{excerptOf(version.body)}</Text>
              <Button kind="quiet" label="Go back to this version" onPress={() => drafting.show(version)} />
            </Card>
          ))}
        </Section>
      )}
    </Screen>
  );
}
