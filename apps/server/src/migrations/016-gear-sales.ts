export const gearSales = `
alter table gear
  add sold boolean not null default false,
  -- What it had done with earlier owners.
  add inherited jsonb;

-- Its owner typed over the distance that was recorded.
alter table activities add distance_edited boolean not null default false;

alter table listings
  add gear_id uuid references gear on delete set null,
  -- A copy, since live figures would give away each of the seller's outings.
  add gear_history jsonb;
create index listings_by_gear on listings (gear_id) where gear_id is not null;

alter table orders
  add gear_history jsonb,
  add wants_gear boolean not null default true,
  add seller_gear_id uuid references gear on delete set null,
  add buyer_gear_id uuid references gear on delete set null,
  -- The event of the handover, as it was when it was chosen.
  add meeting jsonb;
create index orders_by_seller_gear on orders (seller_gear_id) where seller_gear_id is not null;
create index orders_by_buyer_gear on orders (buyer_gear_id) where buyer_gear_id is not null;
`;
