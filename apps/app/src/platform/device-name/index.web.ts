const SYSTEMS = {
  iPhone: 'iOS',
  iPad: 'iOS',
  Android: 'Android',
  CrOS: 'ChromeOS',
  Mac: 'macOS',
  Windows: 'Windows',
  Linux: 'Linux',
};

/** Not from expo-device, whose parser of browser names delays the first screen. */
export function deviceName(): string {
  const system = Object.entries(SYSTEMS).find(([word]) => navigator.userAgent.includes(word));
  return `Browser on ${system?.[1] ?? 'a computer'}`;
}
