import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { useCarePlan } from '../../data/care-plan';
import { Row } from '../../ui/card';
import { IconBadge } from '../../ui/icon';

export function CarePlanStep(): ReactNode {
  const plan = useCarePlan();
  if (!plan) return null;
  const next = plan.items.find(({ data }) => !data.done);
  return (
    <Row
      eyebrow="From your care plan"
      title={next?.data.text ?? 'That is plenty for this week'}
      titleVariant="excerpt"
      leading={<IconBadge glyph={Leaf} />}
      to={{ screen: 'CarePlan' }}
    />
  );
}
