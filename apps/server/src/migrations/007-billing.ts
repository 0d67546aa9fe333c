export const billing = `
create table subscriptions (
  id uuid primary key,
  -- Null until someone claims it, and after their account is deleted.
  user_id uuid references users,
  plan text not null,
  store text not null,
  -- Apple's original transaction id, or Google's purchase token. Null once it has passed to another row.
  store_id text,
  -- When access ends, with grace and refunds counted in.
  expires_at timestamptz not null,
  paid_until timestamptz not null,
  grace_until timestamptz,
  revoked_at timestamptz,
  renews boolean not null default false,
  -- Made by a store's tester, who paid nothing.
  is_test boolean not null default false,
  -- These three order what the store says, which arrives in any order.
  period_started_at timestamptz not null,
  stated_at timestamptz not null,
  renewal_stated_at timestamptz,
  unique (store, store_id)
);
create index subscriptions_by_user on subscriptions (user_id, plan, expires_at) include (store);
`;
