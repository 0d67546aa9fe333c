export const security = `
create table second_factors (
  user_id uuid primary key references users,
  -- Null once the key that encrypted it is lost. The recovery codes still work then.
  totp_key text,
  -- The session that is setting it up. Null once it is on.
  pending_for uuid,
  last_step integer not null default 0,
  recovery_digests text[] not null,
  created_at timestamptz not null
);

alter table sessions add code_given_at timestamptz;

create table track_usage (
  user_id uuid primary key references users,
  bytes bigint not null
);
insert into track_usage
select user_id, sum(octet_length(points)) from tracks join activities on id = activity_id group by user_id;
`;
