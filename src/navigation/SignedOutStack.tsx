import { createStackNavigator } from '@react-navigation/stack';

import type { SignedOutParamList } from './routes';
import { STACK_OPTIONS } from './stackOptions';
import { AcceptInvitationScreen } from '../features/auth/screens/AcceptInvitationScreen';
import { CreateAccountScreen } from '../features/auth/screens/CreateAccountScreen';
import { OrganisationSetupScreen } from '../features/auth/screens/OrganisationSetupScreen';
import { ResetPasswordScreen } from '../features/auth/screens/ResetPasswordScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';

const Stack = createStackNavigator<SignedOutParamList>();

export function SignedOutStack({ needsOrganisation }: { needsOrganisation: boolean }) {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {needsOrganisation ? (
        <Stack.Screen name="OrganisationSetup" component={OrganisationSetupScreen} />
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
          <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
