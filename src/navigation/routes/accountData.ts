import { DeleteAccountScreen } from '@/screens/accountData/DeleteAccountScreen';
import { ExportDataScreen } from '@/screens/accountData/ExportDataScreen';

import type { RouteTable } from '../types';

export type AccountDataParams = {
  ExportData: undefined;
  DeleteAccount: undefined;
};

export const accountDataRoutes: RouteTable<AccountDataParams> = {
  ExportData: { screen: ExportDataScreen },
  DeleteAccount: { screen: DeleteAccountScreen },
};
