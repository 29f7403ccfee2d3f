import { useSession } from '../stores/sessionStore';
import { AppFrame } from './AppFrame';
import { lazyScreen } from './lazyScreen';
import { PairedRoot } from './PairedRoot';

const UnpairedRoot = lazyScreen(() => import('./UnpairedRoot'));

export const AppRoot = () => {
  const terminalId = useSession((session) => session.terminal?.id);
  return <AppFrame>{terminalId ? <PairedRoot key={terminalId} /> : <UnpairedRoot />}</AppFrame>;
};
