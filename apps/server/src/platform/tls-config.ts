import ipaddr from 'ipaddr.js';

const PRIVATE_RANGES = ['loopback', 'private', 'uniqueLocal', 'linkLocal', 'carrierGradeNat'];
/** A socket's folder, a name without dots, or one under an ending that the public DNS doesn't have. */
const PRIVATE_NAME = /^(\/|%2f)|^[^.]*$|\.(localhost|local|internal|lan|test|svc|home\.arpa)$/i;

function isPrivate(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(bare)
    ? PRIVATE_RANGES.includes(ipaddr.process(bare).range())
    : PRIVATE_NAME.test(bare);
}

const WEB_ADDRESSES = ['PUBLIC_URL', 'S3_ENDPOINT', 'MAP_STYLE_URL', 'POSTHOG_HOST'] as const;

type Addresses = Partial<Record<(typeof WEB_ADDRESSES)[number] | 'DATABASE_URL', string>>;

/** One line for each setting that would send data over the internet unprotected. */
export function unprotectedSettings(settings: Addresses, defaultSslMode: string | undefined): string[] {
  const problems = WEB_ADDRESSES.filter((name) => {
    const url = URL.parse(settings[name] ?? '');
    return url?.protocol === 'http:' && !isPrivate(url.hostname);
  }).map((name) => `${name}: must be https, unless it is on this machine or a private network`);

  const database = URL.parse(settings.DATABASE_URL ?? '');
  if (
    database &&
    !isPrivate(database.searchParams.get('host') ?? database.hostname) &&
    (database.searchParams.get('sslmode') ?? defaultSslMode) !== 'verify-full'
  )
    problems.push(
      'DATABASE_URL: needs ?sslmode=verify-full, unless it is on this machine or a private network',
    );
  return problems;
}

/** Left to itself, `smtp://` goes on in the clear when the other side offers no STARTTLS. */
export function insistingOnTls(smtpUrl: string): string {
  const url = URL.parse(smtpUrl);
  if (url?.protocol !== 'smtp:' || isPrivate(url.hostname)) return smtpUrl;
  url.searchParams.delete('ignoreTLS');
  url.searchParams.delete('opportunisticTLS');
  url.searchParams.set('requireTLS', 'true');
  return url.href;
}
