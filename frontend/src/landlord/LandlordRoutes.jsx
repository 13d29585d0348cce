import ContractsScreen from '../core/screens/ContractsScreen';
import ProfileScreen from '../core/screens/ProfileScreen';
import { sharedScreens } from '../core/sharedScreens';
import { t } from '../locales';
import { RoleTabs } from '../components/RoleTabs';
import { ScreenStack } from '../components/ScreenStack';
import { useCounts } from '../services/api/home';
import ArrearsScreen from './screens/ArrearsScreen';
import DocumentEditorScreen from './screens/DocumentEditorScreen';
import DocumentsExportScreen from './screens/DocumentsExportScreen';
import DocumentsScreen from './screens/DocumentsScreen';
import LandlordHomeScreen from './screens/LandlordHomeScreen';
import LeaseEditorScreen from './screens/LeaseEditorScreen';
import OfferScreen from './screens/OfferScreen';
import OfferEditorScreen from './screens/OfferEditorScreen';
import OffersScreen from './screens/OffersScreen';
import RecordPaymentScreen from './screens/RecordPaymentScreen';
import RequestsScreen from './screens/RequestsScreen';
import ReviewScreen from './screens/ReviewScreen';
import ReviewQueueScreen from './screens/ReviewQueueScreen';
import TerminateLeaseScreen from './screens/TerminateLeaseScreen';
import UnitScreen from './screens/UnitScreen';
import UnitEditorScreen from './screens/UnitEditorScreen';
import UnitsScreen from './screens/UnitsScreen';
import TableEditorScreen from './screens/TableEditorScreen';
import PayToScreen from './screens/PayToScreen';
import CollectedScreen from './screens/CollectedScreen';
import EndingLeasesScreen from './screens/EndingLeasesScreen';

function LandlordTabs() {
  const { pendingReviews } = useCounts();
  const tabs = [
    {
      name: 'LandlordHome',
      getComponent: () => LandlordHomeScreen,
      label: t('common.tabs.home'),
      icon: 'home',
    },
    {
      name: 'Units',
      getComponent: () => UnitsScreen,
      label: t('common.tabs.units'),
      icon: 'office-building',
    },
    {
      name: 'ReviewQueue',
      getComponent: () => ReviewQueueScreen,
      label: t('common.tabs.review'),
      icon: 'clipboard-check',
      count: pendingReviews,
    },
    {
      name: 'Documents',
      getComponent: () => DocumentsScreen,
      label: t('common.tabs.documents'),
      icon: 'receipt-text',
    },
    {
      name: 'Profile',
      getComponent: () => ProfileScreen,
      label: t('common.tabs.profile'),
      icon: 'account',
    },
  ];
  return <RoleTabs tabs={tabs} />;
}

const screens = {
  Tabs: () => LandlordTabs,
  Review: () => ReviewScreen,
  Arrears: () => ArrearsScreen,
  RecordPayment: () => RecordPaymentScreen,
  Unit: () => UnitScreen,
  UnitEditor: () => UnitEditorScreen,
  Contracts: () => ContractsScreen,
  LeaseEditor: () => LeaseEditorScreen,
  TerminateLease: () => TerminateLeaseScreen,
  Requests: () => RequestsScreen,
  DocumentEditor: () => DocumentEditorScreen,
  DocumentsExport: () => DocumentsExportScreen,
  Offers: () => OffersScreen,
  Offer: () => OfferScreen,
  OfferEditor: () => OfferEditorScreen,
  TableEditor: () => TableEditorScreen,
  PayTo: () => PayToScreen,
  Collected: () => CollectedScreen,
  EndingLeases: () => EndingLeasesScreen,
  ...sharedScreens,
};

export const LandlordRoutes = () => <ScreenStack screens={screens} />;
