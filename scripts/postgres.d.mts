export function findPostgres(): string | undefined;
export function startPostgres(
  settings?: Record<string, string>,
): Promise<{ url: string; control(...pgCtlArguments: string[]): Promise<unknown>; stop(): void } | undefined>;
