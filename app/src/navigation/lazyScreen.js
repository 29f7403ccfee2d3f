import { useEffect, useState } from 'react';
import { ErrorState, LoadingState } from '../components/States';
import { Refusal } from '@cloud-pos/core/refusal';

/**
 * Like React.lazy, with `preload()`. A preloaded screen draws at once, where Suspense would hold its
 * fallback for 300 ms, and a failed download can be tried again.
 */
export function lazyScreen(load) {
  let loaded;
  const preload = async () => {
    loaded = await load();
  };

  const LazyScreen = (props) => {
    const [{ module, failed }, setState] = useState({ module: loaded });
    useEffect(() => {
      if (module || failed) return;
      preload().then(
        () => setState({ module: loaded }),
        () => setState({ failed: true }),
      );
    }, [module, failed]);

    if (module) return <module.default {...props} />;
    if (!failed) return <LoadingState />;
    return (
      <ErrorState error={new Refusal('offline', 'The screen did not load.')} onRetry={() => setState({})} />
    );
  };
  return Object.assign(LazyScreen, { preload });
}
