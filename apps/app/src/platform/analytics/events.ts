/** Everything that is ever recorded: each event, with the properties that it may carry. */
export const ALLOWED = {
  $screen: ['$screen_name'],
  paywall_viewed: ['plan'],
  plan_purchased: ['plan', 'store'],
} as const;

export type EventName = keyof typeof ALLOWED;
export type PropertiesOf<Name extends EventName> = Record<(typeof ALLOWED)[Name][number], string>;

export interface Project {
  key: string;
  host: string;
}

export interface Sender {
  send(name: EventName, properties: Record<string, string>): void;
  stop(): void;
}
