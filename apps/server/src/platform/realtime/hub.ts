import { EventEmitter } from 'node:events';
import type { Engine, Listening } from '../db/engine';
import { type Broadcast, CHANNEL } from './bus';

/** A `gap` says that broadcasts may have been missed, so whatever they keep in step must start afresh. */
type News = Broadcast | { type: 'gap' };

/** Hands what is broadcast to the parts of this process that care. */
export interface Hub extends Pick<Listening, 'caughtUp'> {
  on<Type extends News['type']>(type: Type, hear: (news: Extract<News, { type: Type }>) => void): void;
  /** Only this process hears it. */
  tell(news: News): void;
}

export function createHub(): Hub & { listenTo(engine: Engine): Promise<Listening['stop']> } {
  const emitter = new EventEmitter();
  const tell = (news: News): void => void emitter.emit(news.type, news);
  let listening: Listening | undefined;
  return {
    tell,
    on: (type, hear) => void emitter.on(type, hear),
    caughtUp: async () => listening?.caughtUp(),
    async listenTo(engine) {
      const hear = (payload: string): void => tell(JSON.parse(payload) as Broadcast);
      listening = await engine.listen(CHANNEL, hear, () => tell({ type: 'gap' }));
      return listening.stop;
    },
  };
}
