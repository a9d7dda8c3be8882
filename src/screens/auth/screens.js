import { SignInScreen } from './SignInScreen.jsx';

export const authScreens = { SignIn: SignInScreen };
