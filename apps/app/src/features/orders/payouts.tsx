import { contract, type Payouts } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { Button } from '@/ui/button';
import { useMoney, useRegionCode } from '@/ui/money';
import { Figure, Figures, Panel } from '@/ui/panels';
import { Select } from '@/ui/select';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { PAYOUT_COUNTRIES } from './payout-countries';
import { leaveFor } from './queries';

const { payouts, openPayouts } = contract.payments;

const MODES: Record<Payouts['mode'], [text: string, action?: string]> = {
  test_cards: ['This is a sandbox: people pay with test cards, and no money moves.'],
  in_person: ['People pay you in person, and you confirm it here.'],
  not_set_up: [
    'People pay you in person until you set up card payments with Stripe.',
    'Set up card payments',
  ],
  unfinished: [
    'Stripe needs more from you, or is still checking. Until then, people pay you in person.',
    'Continue at Stripe',
  ],
  ready: ['People pay by card, and Stripe pays out to your bank.', 'See payouts at Stripe'],
};

export function PayoutsPanel(): ReactNode {
  const money = useMoney();
  const region = useRegionCode();
  const [country, setCountry] = useState(region in PAYOUT_COUNTRIES ? region : undefined);
  const open = useAction(async () => leaveFor((await api(openPayouts, { body: { country } })).url));
  return (
    <Panel title="Getting paid">
      <Loaded query={useRead(payouts, {})}>
        {({ mode, balances }) => (
          <>
            <Text color="quiet">{MODES[mode][0]}</Text>
            {balances.length > 0 && (
              <Figures>
                {balances.map(({ currency, availableCents, pendingCents }) => (
                  <Figure
                    key={currency}
                    label="Balance"
                    reading={money(availableCents, currency)}
                    note={`${money(pendingCents, currency)} on its way`}
                  />
                ))}
              </Figures>
            )}
            {mode === 'not_set_up' && (
              <Select
                label="Your bank's country"
                placeholder="Your bank's country"
                icon="wallet-outline"
                options={PAYOUT_COUNTRIES}
                value={country}
                onChange={setCountry}
              />
            )}
            {MODES[mode][1] && <Button label={MODES[mode][1]} busy={open.busy} onPress={open.run} />}
          </>
        )}
      </Loaded>
    </Panel>
  );
}
