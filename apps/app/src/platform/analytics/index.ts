import type { EventName, Project, PropertiesOf, Sender } from './events';

let sender: Promise<Sender | undefined> | undefined;

/** Loads PostHog, which no one without consent ever does. Gives the function that stops it. */
export function startAnalytics(project: Project): () => void {
  const started = import('./posthog')
    .then(({ createSender }) => createSender(project))
    .catch(() => undefined);
  sender = started;
  return () => {
    sender = undefined;
    void started.then((running) => running?.stop());
  };
}

/** Does nothing unless analytics were started. */
export function track<Name extends EventName>(name: Name, properties: PropertiesOf<Name>): void {
  void sender?.then((running) => running?.send(name, properties));
}
