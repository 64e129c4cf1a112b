import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RootStackParams } from './types';

/** `email` carries what was typed on Sign-in to the next form. */
export type SignedOutParams = Pick<RootStackParams, 'Legal'> & {
  SignIn: undefined;
  SignUp: { email: string };
  ResetPassword: { email: string };
  EmailCode: { email: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutParams> = NativeStackScreenProps<
  SignedOutParams,
  Name
>;
