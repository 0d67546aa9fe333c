export const seriesMoves = `
-- How many days this date was moved by itself, away from its series' pattern.
alter table events add days_moved integer not null default 0;
`;
