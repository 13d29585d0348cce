import ContractScreen from './screens/ContractScreen';
import DocumentScreen from './screens/DocumentScreen';
import InboxScreen from './screens/InboxScreen';
import InstallmentScreen from './screens/InstallmentScreen';
import PaymentScreen from './screens/PaymentScreen';
import RequestScreen from './screens/RequestScreen';
import ScheduleScreen from './screens/ScheduleScreen';
import ViewerScreen from './viewer/ViewerScreen';

/** The routes that both roles have. */
export const sharedScreens = {
  Inbox: InboxScreen,
  Contract: ContractScreen,
  Schedule: ScheduleScreen,
  Installment: InstallmentScreen,
  Payment: PaymentScreen,
  Request: RequestScreen,
  Document: DocumentScreen,
  Viewer: ViewerScreen,
};
