import ContractScreen from './screens/ContractScreen';
import DocumentScreen from './screens/DocumentScreen';
import InboxScreen from './screens/InboxScreen';
import InstallmentScreen from './screens/InstallmentScreen';
import PaymentScreen from './screens/PaymentScreen';
import RequestScreen from './screens/RequestScreen';
import ScheduleScreen from './screens/ScheduleScreen';
import ViewerScreen from './screens/ViewerScreen';
import StatementScreen from './screens/StatementScreen';
import ChangeNumberScreen from './screens/ChangeNumberScreen';
import LeaseDocumentsScreen from './screens/LeaseDocumentsScreen';
import InstallmentsScreen from './screens/InstallmentsScreen';

/** The routes that both roles have. */
export const sharedScreens = {
  Inbox: () => InboxScreen,
  Contract: () => ContractScreen,
  Schedule: () => ScheduleScreen,
  Installment: () => InstallmentScreen,
  Payment: () => PaymentScreen,
  Request: () => RequestScreen,
  Document: () => DocumentScreen,
  Statement: () => StatementScreen,
  ChangeNumber: () => ChangeNumberScreen,
  LeaseDocuments: () => LeaseDocumentsScreen,
  Installments: () => InstallmentsScreen,
  Viewer: () => ViewerScreen,
};
