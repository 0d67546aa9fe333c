import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import type { Engine, startEngine } from './engine';

type EngineOptions = Omit<Parameters<typeof startEngine>[0], 'container'>;

/** Once the container has been laid out, loads the map library and starts it there, with the options of that moment. */
export function useEngine(
  container: RefObject<HTMLElement | null>,
  isLaidOut: boolean,
  options: EngineOptions,
): { engine?: Engine; isUnavailable?: boolean } {
  const [state, setState] = useState<{ engine?: Engine; isUnavailable?: boolean }>({});
  const latest = useEffectEvent(() => options);
  const { interactive } = options;

  useEffect(() => {
    if (!isLaidOut) return;
    let engine: Engine | undefined;
    let isCurrent = true;
    import('./engine')
      .then((library) => {
        if (!isCurrent || !container.current) return;
        engine = library.startEngine({
          ...latest(),
          container: container.current,
          interactive,
          onPress: (point) => latest().onPress(point),
        });
        setState({ engine });
      })
      .catch((error: unknown) => {
        console.warn('The map could not start', error);
        if (isCurrent) setState({ isUnavailable: true });
      });
    return () => {
      isCurrent = false;
      engine?.remove();
      setState({});
    };
  }, [container, isLaidOut, interactive]);

  return state;
}
