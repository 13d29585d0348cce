import ContractsScreen from '../core/screens/ContractsScreen';
import ProfileScreen from '../core/screens/ProfileScreen';
import { sharedScreens } from '../core/sharedScreens';
import { t } from '../locales';
import { RoleTabs } from '../components/RoleTabs';
import { ScreenStack } from '../components/ScreenStack';
import { useTenantSync } from '../services/api/tenantSync';
import ConfirmPaymentScreen from './screens/ConfirmPaymentScreen';
import MaintenanceScreen from './screens/MaintenanceScreen';
import NewRequestScreen from './screens/NewRequestScreen';
import PayScreen from './screens/PayScreen';
import TenantHomeScreen from './screens/TenantHomeScreen';
import OpenRequestsScreen from './screens/OpenRequestsScreen';

function TenantTabs() {
  useTenantSync();
  const tabs = [
    {
      name: 'TenantHome',
      getComponent: () => TenantHomeScreen,
      label: t('common.tabs.home'),
      icon: 'home',
    },
    {
      name: 'Contracts',
      getComponent: () => ContractsScreen,
      label: t('common.tabs.contracts'),
      icon: 'file-document',
    },
    { name: 'Pay', getComponent: () => PayScreen, label: t('common.tabs.pay'), icon: 'wallet' },
    {
      name: 'Maintenance',
      getComponent: () => MaintenanceScreen,
      label: t('common.tabs.maintenance'),
      icon: 'wrench',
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
  Tabs: () => TenantTabs,
  ConfirmPayment: () => ConfirmPaymentScreen,
  NewRequest: () => NewRequestScreen,
  OpenRequests: () => OpenRequestsScreen,
  ...sharedScreens,
};

export const TenantRoutes = () => <ScreenStack screens={screens} />;
