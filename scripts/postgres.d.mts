export function findPostgres(): string | undefined;
export function startPostgres(
  settings?: Record<string, string>,
): Promise<{ url: string; stop(): void } | undefined>;
