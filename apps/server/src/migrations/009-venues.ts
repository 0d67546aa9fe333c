export const venues = `
-- An imported venue has a credit, and its source is 'import:' and the name that the operator gave.
alter table venues add column credit text;
create index venues_by_source on venues (source, id);
`;
