import { type Currency, contract, decimalsOf, periodOf, type SalesSummary, sumOf } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/data/reads';
import { BarChart } from '@/ui/charts/bar-chart';
import { spell } from '@/ui/format';
import { Row } from '@/ui/layout';
import { RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { useMoney } from '@/ui/money';
import { Panel } from '@/ui/panels';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';

function Takings({ summary, currency }: { summary: SalesSummary; currency: Currency }): ReactNode {
  const format = useFormat();
  const money = useMoney();
  const { good } = useColors();
  const [cursor, setCursor] = useState<number>();
  const months = Array.from({ length: 12 }, (_, n) => {
    const { from } = periodOf('month', format.today(), 1, n - 11);
    const { count = 0, amountCents = 0 } =
      summary.months.find((sums) => sums.currency === currency && from.startsWith(sums.month)) ?? {};
    return { start: format.local(from), count, amountCents };
  });
  const pointed = cursor === undefined ? undefined : months[cursor];
  const shown = pointed ? [pointed] : months;
  const total = money(
    sumOf(shown, ({ amountCents }) => amountCents),
    currency,
  );
  const about = `${counted(
    sumOf(shown, ({ count }) => count),
    'sale',
  )} in ${pointed ? spell(pointed.start, 'LLLL') : 'twelve months'}`;
  return (
    <Panel title="Sales summary">
      <Row gap="m" wrap>
        <Text variant="display">{total}</Text>
        <Text variant="small" color="quiet">
          {about}
        </Text>
      </Row>
      <BarChart
        label={`Sales by month: ${total}, ${about}`}
        bars={months.map(({ start, amountCents }, n) => ({
          key: String(n),
          mark: n % 3 === 2 ? spell(start, 'LLL') : undefined,
          parts: [{ color: good, value: amountCents / 10 ** decimalsOf(currency) }],
        }))}
        tick={(value) => format.number(value)}
        cursor={cursor}
        onCursor={setCursor}
      />
      {summary.best
        .filter((best) => best.currency === currency)
        .map(({ title, count, amountCents }) => (
          <Row key={title}>
            <RowText brief title={title} text={`${count} sold`} />
            <Text variant="strong">{money(amountCents, currency)}</Text>
          </Row>
        ))}
    </Panel>
  );
}

/** Currencies are never added up. */
export function SalesPanels(): ReactNode {
  const summary = useRead(contract.orders.sales, {}).data;
  return (
    summary &&
    [...new Set(summary.months.map(({ currency }) => currency))].map((currency) => (
      <Takings key={currency} summary={summary} currency={currency} />
    ))
  );
}
