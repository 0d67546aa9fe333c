/** SQL for the key of every stored file, as `fileKey` makes them. Only a photo has a thumbnail. */
export const STORED_MEDIA = `select key from media where width is not null
  union all select key || '.thumb' from media where width is not null and type = 'image'`;
