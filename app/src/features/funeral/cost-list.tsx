import type { Cost } from '@grief/shared/contract/funeral';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Card, useCardStyle } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Inline, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { formatMoney } from './money';
import type { Planning } from './planning';
import { againstBudget, amountOf, totalsOf } from './totals';

export function CostList(planning: Planning): ReactNode {
  const { space, plan, costs, mayEdit } = planning;
  const params = { spaceId: space.id };
  const add = mayEdit && (
    <Button kind="main" icon={Plus} label="Add a cost" to={{ screen: 'FuneralCost', params }} />
  );
  return (
    <>
      {(costs.length > 0 || plan.budget !== null) && <Summary {...planning} />}
      {costs.length === 0 ? (
        <EmptyState
          icon={Wallet}
          title="Know what it will cost"
          text="Note each quote, the bill when it comes, and who paid. You can always ask a funeral home for itemised prices."
        >
          {add}
        </EmptyState>
      ) : (
        <>
          <Stack>
            {costs.map((cost) => (
              <CostRow key={cost.id} {...planning} cost={cost} />
            ))}
          </Stack>
          {add}
        </>
      )}
      {mayEdit && (
        <Button
          kind="quiet"
          label={plan.budget === null ? 'Set a budget' : 'Change the budget'}
          to={{ screen: 'FuneralDetails', params }}
        />
      )}
    </>
  );
}

function Summary({ plan, costs }: Planning): ReactNode {
  const { expected, billed, payers } = totalsOf(costs);
  const money = (amount: number): string => formatMoney(amount, plan.currency);
  const standing = againstBudget(expected, plan);
  return (
    <Card tone="primary">
      <Stack gap={0}>
        <Text variant="small" color="textSoft">
          Expected total
        </Text>
        <Text variant="title">{money(expected)}</Text>
        {billed !== expected && (
          <Text variant="small" color="textSoft">
            {money(billed)} billed, and {money(expected - billed)} in quotes
          </Text>
        )}
      </Stack>
      {standing && <ProgressBar label={standing} done={expected / (plan.budget || 1)} />}
      {payers.length > 0 && (
        <Stack gap={4}>
          {payers.map(({ name, paid, repaid }) => (
            <Text key={name} variant="excerpt">
              {name} paid {money(paid)}
              {repaid > 0 && ` (${repaid === paid ? 'all' : money(repaid)} paid back)`}
            </Text>
          ))}
        </Stack>
      )}
    </Card>
  );
}

function describe({ quote, actual, paidBy, repaid }: Cost, currency: string | null): string {
  const price =
    actual === null
      ? quote === null
        ? 'No price yet'
        : 'A quote'
      : quote !== null && quote !== actual && `Quoted ${formatMoney(quote, currency)}`;
  const payment = paidBy
    ? `Paid by ${paidBy}${repaid ? ', and paid back' : ''}`
    : actual !== null && 'Not paid yet';
  return [price, payment].filter(Boolean).join(' · ');
}

function CostRow({ cost, plan, space, mayEdit }: Planning & { cost: Cost }): ReactNode {
  const style = [useCardStyle(), { paddingHorizontal: 20, paddingVertical: 16, gap: 4 }];
  const amount = amountOf(cost);
  const words = (
    <>
      <Inline style={{ justifyContent: 'space-between', rowGap: 0 }}>
        <Text variant="label">{cost.title}</Text>
        {amount !== null && <Text variant="label">{formatMoney(amount, plan.currency)}</Text>}
      </Inline>
      <Text variant="small" color="textSoft">
        {describe(cost, plan.currency)}
      </Text>
    </>
  );
  if (!mayEdit) return <View style={style}>{words}</View>;
  return (
    <Tappable to={{ screen: 'FuneralCost', params: { spaceId: space.id, id: cost.id } }} style={style}>
      {words}
    </Tappable>
  );
}
