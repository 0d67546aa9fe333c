export const mediaSizes = `
-- What the file and its thumbnail take in storage. Files from before this column count as nothing.
alter table media add bytes integer not null default 0;
`;
