import { useEffect, useState } from 'react';

type Loaded<Value> =
  | { state: 'loading' }
  | { state: 'ready'; value: Value }
  | { state: 'failed'; error: unknown; retry: () => void };

/** Follows `load`, which must keep its identity between renders. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [loaded, setLoaded] = useState<Loaded<Value>>({ state: 'loading' });
  useEffect(() => {
    let wanted = true;
    const show = (next: Loaded<Value>) => wanted && setLoaded(next);
    const attempt = () =>
      void load().then(
        (value) => show({ state: 'ready', value }),
        (error: unknown) => show({ state: 'failed', error, retry }),
      );
    const retry = () => {
      show({ state: 'loading' });
      attempt();
    };
    attempt();
    return () => {
      wanted = false;
    };
  }, [load]);
  return loaded;
}
