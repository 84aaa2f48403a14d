import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoDate } from './records';

export type RootStackParamList = {
  Accounts: undefined;
  AccountForm: { accountId?: string };
  AccountNotes: { accountId: string };
  Register: { accountId: string };
  Bills: undefined;
  BillForm: { billId?: string; dueDate?: IsoDate };
  BillDetail: { billId: string };
  PaymentForm: { billId: string };
  Calendar: undefined;
  Charts: undefined;
  Calculator: undefined;
  Settings: undefined;
  Export: undefined;
  PasscodeForm: { mode: 'set' | 'change' | 'remove' };
  SignIn: undefined;
  PasswordReset: { email: string };
  SyncAccount: undefined;
  DeleteBackup: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
