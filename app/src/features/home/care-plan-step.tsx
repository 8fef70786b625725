import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { destinationOf, useCarePlan } from '../../data/care-plan';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

/** The next item opens the tool that it mentions, or else the plan, where it can be ticked. */
export function CarePlanStep(): ReactNode {
  const { colors } = useTheme();
  const plan = useCarePlan();
  if (!plan) return null;
  const next = plan.items.find(({ data }) => !data.done);
  const tool = next && destinationOf(next);
  return (
    <Stack gap={0} style={{ borderRadius: RADIUS.card, backgroundColor: colors.primarySoft }}>
      <Row
        eyebrow="From your care plan"
        title={next?.data.text ?? 'That is plenty for this week'}
        titleVariant="excerpt"
        leading={<IconBadge glyph={Leaf} />}
        to={tool ?? { screen: 'CarePlan' }}
      />
      {tool && (
        <Button
          kind="quiet"
          label="See your care plan"
          to={{ screen: 'CarePlan' }}
          style={{ alignSelf: 'stretch' }}
        />
      )}
    </Stack>
  );
}
