import { addDays, type Club, contract, type Fee, feeFields, type Payer } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '@/data/api';
import { refreshed, useList } from '@/data/reads';
import { orderChanged, PayoutsPanel } from '@/features/orders';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form';
import { DayField, FieldGrid, FormField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { Card, Column, Row } from '@/ui/layout';
import { List, RowText } from '@/ui/list';
import { CurrencySelect, inCurrency, MoneyInput, useMoney, useOwnCurrency } from '@/ui/money';
import { Tag } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress';
import { Footer } from '@/ui/screen';
import { optionsOf, Select } from '@/ui/select';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { PAID, PayersSheet } from './payers-sheet';

const { fees } = contract;

const EVERYONE = 'everyone';

function FeeSheet({ club, onClose }: { club: Club; onClose(): void }): ReactNode {
  const [idempotencyKey] = useState(randomUUID);
  const form = useFormOf(feeFields, {
    title: '',
    currency: useOwnCurrency(),
    dueDate: addDays(useFormat().today(), 30),
    teamId: null,
  });
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <FormSheet
      title="Request a fee"
      form={form}
      action="Send the request"
      onClose={onClose}
      save={(body) =>
        api(fees.create, { params: { id: club.id }, body, idempotencyKey }).then(() => refreshed(fees.list))
      }
    >
      <TextField form={form} name="title" label="What for" placeholder="Season fee" />
      <FieldGrid>
        <FormField form={form} name="amountCents" label="Amount each">
          {(control) => <MoneyInput {...control} currency={currency} />}
        </FormField>
        <FormField form={form} name="currency" label="Currency">
          {({ onChange, ...control }) => (
            <CurrencySelect
              {...control}
              onChange={(chosen) => {
                if (form.getValues('amountCents'))
                  form.setValue('amountCents', inCurrency(form.getValues('amountCents'), currency, chosen));
                onChange(chosen);
              }}
            />
          )}
        </FormField>
      </FieldGrid>
      <DayField form={form} name="dueDate" label="Due" />
      <FormField
        form={form}
        name="teamId"
        label="From"
        hint="Those who belong today are asked. Card payments go to the club's owner."
      >
        {({ value, onChange, ...control }) => (
          <Select
            {...control}
            icon="account-group"
            options={{ [EVERYONE]: 'Every member', ...optionsOf(club.teams, ({ name }) => name) }}
            value={value ?? EVERYONE}
            onChange={(id) => onChange(id === EVERYONE ? null : id)}
          />
        )}
      </FormField>
    </FormSheet>
  );
}

function OwnFee({ fee, payer: { id: memberId, name, paid } }: { fee: Fee; payer: Payer }): ReactNode {
  const navigation = useNavigation();
  const pay = useAction(async () =>
    navigation.navigate('Order', {
      id: orderChanged(await api(fees.order, { params: { id: fee.id, memberId } })).id,
    }),
  );
  if (!paid)
    return <Button icon="credit-card-outline" label={`Pay for ${name}`} busy={pay.busy} onPress={pay.run} />;
  return (
    <Row>
      <RowText title={name} />
      <Tag tone="good" label={PAID[paid]} />
    </Row>
  );
}

function FeeCard({ fee, staff }: { fee: Fee; staff: boolean }): ReactNode {
  const format = useFormat();
  const money = useMoney();
  const { good } = useColors();
  const [open, setOpen] = useState(false);
  const { title, amountCents, currency, paidCount, askedCount } = fee;
  return (
    <Card gap="m" role="article" aria-label={title} style={{ padding: SPACE.l }}>
      <Row>
        <RowText title={title} text={`Due ${format.date(format.local(fee.dueDate))}`} />
        <Text variant="title">{money(amountCents, currency)}</Text>
      </Row>
      {staff && (
        <Column gap="xs">
          <ProgressBar label={`Paid: ${title}`} share={paidCount / askedCount} color={good} />
          <Row>
            <Text variant="small" style={{ flex: 1 }}>
              {paidCount} of {askedCount} paid · {money(paidCount * amountCents, currency)}
            </Text>
            <Button kind="plain" label="Who has paid" onPress={() => setOpen(true)} />
          </Row>
        </Column>
      )}
      {fee.mine.map((payer) => (
        <OwnFee key={payer.id} fee={fee} payer={payer} />
      ))}
      {open && <PayersSheet fee={fee} onClose={() => setOpen(false)} />}
    </Card>
  );
}

export function FeesView({ club, staff }: { club: Club; staff: boolean }): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <List
        reading
        source={useList(fees.list, { params: { id: club.id } }, { staleTime: 0 })}
        row={(fee) => <FeeCard fee={fee} staff={staff} />}
        empty={
          <Empty
            icon="cash"
            title="No fees"
            text={
              staff
                ? 'Ask every member or one team, and see who has paid.'
                : 'You hear when the club asks for one.'
            }
          />
        }
        footer={club.myRole === 'owner' ? <PayoutsPanel /> : undefined}
      />
      {staff && !club.readOnly && (
        <Footer>
          <Button kind="primary" icon="plus" label="Request a fee" onPress={() => setAsking(true)} />
        </Footer>
      )}
      {asking && <FeeSheet club={club} onClose={() => setAsking(false)} />}
    </>
  );
}
