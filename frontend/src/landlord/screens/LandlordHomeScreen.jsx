import { memo, useDeferredValue } from 'react';
import { QuickAction, Section, StatTile, TileGrid } from '../../components';
import { HomeFrame } from '../../core/home/HomeFrame';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { Activity } from '../components/home/Activity';
import { FirstSteps } from '../components/home/FirstSteps';
import { Outlook } from '../components/home/Outlook';

const ACTIONS = [
  { screen: 'UnitEditor', icon: 'home-plus-outline', tone: 'green', text: 'home.addUnit' },
  { screen: 'LeaseEditor', icon: 'file-sign', tone: 'blue', text: 'home.newLease' },
  { screen: 'Offers', icon: 'tag-multiple-outline', tone: 'purple', text: 'home.offers' },
  { screen: 'Requests', icon: 'wrench-outline', tone: 'amber', text: 'home.requests' },
  {
    screen: 'DocumentEditor',
    icon: 'receipt-text-plus-outline',
    tone: 'green',
    text: 'home.newDocument',
  },
  {
    screen: 'Contracts',
    icon: 'file-document-outline',
    tone: 'blue',
    text: 'common.tabs.contracts',
  },
];

function QuickActions({ navigation }) {
  return (
    <Section title={t('home.quickActions')}>
      <TileGrid>
        {ACTIONS.map(({ screen, text, ...look }) => (
          <QuickAction
            key={screen}
            {...look}
            label={t(text)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </TileGrid>
    </Section>
  );
}

// Every start waits for this. So it is drawn only for new figures, and its lower half a frame later.
const Overview = memo(function Overview({ home, navigation }) {
  const format = useFormat();
  const whole = useDeferredValue(true, false);
  const { pendingReviews, openRequests, overdueAmount, overdueCount } = home;
  return (
    <>
      <TileGrid>
        <StatTile
          icon="clipboard-check-outline"
          tone="amber"
          value={pendingReviews}
          label={t('home.pendingReviews')}
          onPress={() => navigation.navigate('ReviewQueue', { openedAt: Date.now() })}
        />
        <StatTile
          icon="wrench-outline"
          tone="blue"
          value={openRequests}
          label={t('home.openRequests', { count: openRequests })}
          onPress={() => navigation.navigate('Requests')}
        />
        <StatTile
          wide
          icon="cash-clock"
          tone={overdueCount > 0 ? 'red' : 'green'}
          value={format.money(overdueAmount)}
          label={t('home.overdueAmount')}
          caption={overdueCount > 0 && t('payments.installmentCount', { count: overdueCount })}
          onPress={() => navigation.navigate('Arrears')}
        />
      </TileGrid>
      <FirstSteps home={home} />
      <Outlook home={home} />
      {whole && <QuickActions navigation={navigation} />}
      {whole && <Activity activity={home.activity} />}
    </>
  );
});

export default function LandlordHomeScreen({ navigation }) {
  return <HomeFrame>{(home) => <Overview {...{ home, navigation }} />}</HomeFrame>;
}
