export const market = `
create table payout_accounts (
  user_id uuid primary key references users,
  account text not null unique,
  ready boolean not null default false
);

-- One attempt to take an order's money. It is 'failed' only once it can no longer be paid.
create table payments (
  id uuid primary key,
  order_id uuid not null,
  provider text not null,
  status text not null,
  title text not null,
  amount_cents integer not null,
  currency text not null,
  fee_cents integer not null,
  payee text,
  ref text,
  url text,
  expires_at timestamptz not null,
  abandoned boolean not null default false,
  check_at timestamptz not null,
  created_at timestamptz not null
);
create index payments_by_order on payments (order_id);
create unique index payments_live on payments (order_id) where status in ('open', 'paid');
create index payments_to_check on payments (check_at) where status in ('open', 'refunding');

-- The books of the sandbox's make-believe bank.
create table test_charges (payment_id uuid primary key, state text not null, reason text not null);

create table listings (
  id uuid primary key,
  seller_id uuid not null references users,
  kind text not null,
  status text not null,
  title text not null,
  description text not null default '',
  category text not null,
  condition text,
  sport text,
  brand text not null default '',
  size text not null default '',
  price_cents integer not null check (price_cents >= 0),
  currency text not null,
  pickup boolean not null default true,
  postage_cents integer,
  sessions integer not null default 1,
  programme_id uuid references programmes on delete set null,
  -- Coarsened before they are stored.
  lat float8 not null,
  lng float8 not null,
  place_name text not null,
  -- Its words, its filter values and its squares of the map, so that one index answers any search.
  terms text[] not null,
  reserved_for_id uuid references users,
  -- Whether saved searches have been told of it.
  announced boolean not null default false,
  -- When it was first published.
  created_at timestamptz not null
);
create index listings_by_seller on listings (seller_id, id);
create index listings_by_programme on listings (programme_id) where programme_id is not null;
create index listings_by_holder on listings (reserved_for_id) where reserved_for_id is not null;
create index listings_by_terms on listings using gin (terms) with (fastupdate = off) where status in ('active', 'reserved');
create index listings_by_age on listings (created_at, id) where status in ('active', 'reserved');
create index listings_by_price on listings (currency, price_cents, id) where status in ('active', 'reserved');

create table listing_stock (
  listing_id uuid not null references listings on delete cascade,
  size text not null,
  position integer not null,
  count integer not null check (count >= 0),
  primary key (listing_id, size)
);

-- Every word that was listed, under itself and under each spelling with one letter blanked out.
create table listing_words (
  pattern text collate "C" not null,
  word text collate "C" not null,
  primary key (pattern, word)
);
create index listing_words_plain on listing_words (word) where pattern = word;

create table favourites (
  user_id uuid not null references users,
  listing_id uuid not null references listings on delete cascade,
  primary key (user_id, listing_id)
);
create index favourites_by_listing on favourites (listing_id);

create table saved_searches (
  id uuid primary key,
  user_id uuid not null references users,
  filter jsonb not null,
  -- The squares of the map that it covers, or '@' for anywhere.
  squares text[] not null,
  alerted_on date,
  alerts integer not null default 0
);
create index saved_searches_by_user on saved_searches (user_id);
create index saved_searches_by_square on saved_searches using gin (squares);

create table enquiries (
  id uuid primary key,
  listing_id uuid not null references listings on delete cascade,
  buyer_id uuid not null references users,
  thread_id uuid,
  offer_cents integer,
  offer_status text,
  offer_by_buyer boolean not null default true,
  offer_at timestamptz,
  unique (listing_id, buyer_id)
);
create index enquiries_by_buyer on enquiries (buyer_id);

create table fees (
  id uuid primary key,
  club_id uuid not null references clubs,
  title text not null,
  amount_cents integer not null,
  currency text not null,
  due_date date not null
);
create index fees_by_club on fees (club_id, id);

create table fee_requests (
  fee_id uuid not null references fees on delete cascade,
  member_id uuid not null references club_members on delete cascade,
  primary key (fee_id, member_id)
);
create index fee_requests_by_member on fee_requests (member_id);

-- An order keeps its own copy of what was bought. While it is pending, paid or fulfilled, it holds its goods.
create table orders (
  id uuid primary key,
  listing_id uuid references listings on delete set null,
  fee_id uuid references fees on delete set null,
  member_id uuid references club_members on delete set null,
  buyer_id uuid references users,
  seller_id uuid references users,
  kind text not null,
  title text not null,
  size text not null default '',
  amount_cents integer not null,
  postage_cents integer not null default 0,
  currency text not null,
  method text not null,
  status text not null,
  failure text,
  delivery text,
  address jsonb,
  tracking text not null default '',
  sessions integer not null default 1,
  sessions_used integer not null default 0,
  programme jsonb,
  invite_code text,
  reserved_until timestamptz not null,
  paid_at timestamptz,
  shipped_at timestamptz,
  rating integer,
  review text not null default '',
  created_at timestamptz not null
);
create index orders_by_buyer on orders (buyer_id, id);
create index orders_by_seller on orders (seller_id, id);
create index orders_rated on orders (seller_id, id) include (rating, buyer_id) where rating is not null;
create index orders_by_listing on orders (listing_id);
create index orders_by_fee on orders (fee_id) where fee_id is not null;
create index orders_by_member on orders (member_id) where member_id is not null;
create index orders_to_expire on orders (reserved_until) where status = 'pending';
create unique index orders_of_used_item on orders (listing_id) where kind = 'used_item' and status in ('pending', 'paid', 'fulfilled');
create unique index orders_of_fee on orders (fee_id, member_id) where status in ('pending', 'paid', 'fulfilled');

create table order_steps (
  id bigint generated always as identity primary key,
  order_id uuid not null references orders on delete cascade,
  kind text not null,
  note text not null,
  at timestamptz not null
);
create index order_steps_by_order on order_steps (order_id, id);

alter table posts add listing_id uuid;
`;
