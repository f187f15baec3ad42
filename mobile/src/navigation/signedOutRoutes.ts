import type { StackScreenProps } from '@react-navigation/stack';

export type SignedOutParamList = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutParamList> = StackScreenProps<
  SignedOutParamList,
  Name
>;
