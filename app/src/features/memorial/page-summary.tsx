import type { Memorial } from '@grief/shared/contract/memorial';
import { datesOf } from '@grief/shared/life-dates';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Portrait } from '../../data/portrait';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { openLink } from '../../ui/open-link';
import { Text } from '../../ui/text';

function statusOf({ url, changed, editedByName }: Memorial, publishes: boolean): string {
  const until = publishes ? 'until you publish' : 'until the owner of this space publishes';
  if (!url) return `Not published. Only this family space can see the page ${until} it.`;
  if (!changed) return 'Published. Anyone who has the link can read it.';
  return `Published, with newer changes${editedByName ? ` by ${editedByName}` : ''}. Visitors will not see those ${until} them.`;
}

/** Whose page it is, and who can see it. */
export function PageSummary({ memorial, publishes }: { memorial: Memorial; publishes: boolean }): ReactNode {
  const { draft, url, changed, previewUrl } = memorial;
  return (
    <>
      <Card tone="memory" style={{ gap: 16 }}>
        <Inline gap={16}>
          <Portrait name={draft.name} photoId={draft.portraitId} size={88} />
          <Stack gap={4} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 260 }}>
            <Text variant="heading" level={2}>
              {draft.name || 'In memory'}
            </Text>
            <Text variant="small" color="textSoft">
              {datesOf(draft)}
            </Text>
          </Stack>
        </Inline>
        {draft.headline ? <Text variant="quote">{draft.headline}</Text> : null}
      </Card>
      <Notice
        icon={url ? Globe : Lock}
        tone={url && !changed ? 'primary' : undefined}
        text={statusOf(memorial, publishes)}
      />
      {(!url || changed) && (
        <Button icon={Eye} label="Preview the page" onPress={() => openLink(previewUrl)} />
      )}
    </>
  );
}
