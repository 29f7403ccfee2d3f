import { Loaded } from '../components';
import { useAccountSetup } from '../hooks/useAccountSetup';
import { AuthPage } from '../screens/auth/AuthPage';
import PairDevice from '../screens/auth/PairDevice';
import SignIn from '../screens/auth/SignIn';
import Onboarding from '../screens/onboarding/Onboarding';
import { useSession } from '../stores/sessionStore';
import { SignedInNavigator } from './SignedInNavigator';

const OwnerRoot = ({ inBackOffice }) => {
  const setup = useAccountSetup();
  if (!setup.data) {
    return (
      <AuthPage>
        <Loaded query={setup} />
      </AuthPage>
    );
  }
  if (setup.data.missing.length > 0) return <Onboarding setup={setup.data} />;
  return inBackOffice ? <SignedInNavigator /> : <PairDevice setup={setup.data} />;
};

const UnpairedRoot = () => {
  const owner = useSession((session) => session.owner);
  return owner ? <OwnerRoot inBackOffice={owner.inBackOffice} /> : <SignIn />;
};

export default UnpairedRoot;
