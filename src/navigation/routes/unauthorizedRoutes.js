import { AccountScreen } from '../../screens/authorized/more/AccountScreen';
import { CreateAccountScreen } from '../../screens/unauthorized/CreateAccountScreen';
import { CreateOrganizationScreen } from '../../screens/unauthorized/CreateOrganizationScreen';
import { JoinScreen } from '../../screens/unauthorized/JoinScreen';
import { LinkSentScreen } from '../../screens/unauthorized/LinkSentScreen';
import { SignInScreen } from '../../screens/unauthorized/SignInScreen';

/** The first route of each group is its initial screen. */
export const signedOutRoutes = {
  SignIn: SignInScreen,
  CreateAccount: CreateAccountScreen,
  LinkSent: LinkSentScreen,
};

export const joinRoutes = {
  Join: JoinScreen,
  CreateOrganization: CreateOrganizationScreen,
  Account: AccountScreen,
  LinkSent: LinkSentScreen,
};
