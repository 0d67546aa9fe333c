export const clubPosts = `
alter table posts
  add club_id uuid references clubs,
  add members_only boolean not null default false,
  add pinned boolean not null default false,
  -- Until a job has told the club's members of it.
  add untold boolean not null default false,
  add poll_options text[],
  add poll_multiple boolean not null default false,
  add poll_closed boolean not null default false;
drop index posts_by_author;
create index posts_by_author on posts (author_id, id) include (hidden_at, club_id);
create index posts_by_club on posts (club_id, id) where club_id is not null;
create index posts_pinned on posts (club_id) where pinned;

create table poll_votes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users,
  choice integer not null,
  primary key (post_id, user_id, choice)
);
create index poll_votes_by_user on poll_votes (user_id);
`;
