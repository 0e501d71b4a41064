import { useAuth } from '../../context/auth';
import { CreateOrJoinScreen } from './CreateOrJoinScreen';
import { SignInScreen } from './SignInScreen';

export function WelcomeScreen({ navigation }) {
  const { user } = useAuth();
  return user ? <CreateOrJoinScreen /> : <SignInScreen navigation={navigation} />;
}
