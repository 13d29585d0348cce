import { useNavigation } from '@react-navigation/native';
import { Badge, CompactRow, Icon } from '../../../components';
import { RowsSection } from '../../../core/payments/RowsSection';
import { t } from '../../../locales';
import { useSession } from '../../../services/session/useSession';

/** Leads a new landlord to a first payment. It goes once all is done, or payments have begun. */
export function FirstSteps({ home: { hasUnits, leaseCount, activity } }) {
  const navigation = useNavigation();
  const { payTo } = useSession().user;
  const steps = [
    { name: 'unit', icon: 'home-plus-outline', screen: 'UnitEditor', done: hasUnits },
    { name: 'lease', icon: 'file-sign', screen: 'LeaseEditor', done: leaseCount > 0 },
    { name: 'payTo', icon: 'bank-outline', screen: 'PayTo', done: payTo?.iban || payTo?.note },
  ];
  if (activity.length > 0 || steps.every(({ done }) => done)) return null;
  return (
    <RowsSection title={t('home.firstSteps')}>
      {steps.map(({ name, icon, screen, done }) => (
        <CompactRow
          key={name}
          icon={done ? 'check' : icon}
          tone={done ? 'green' : 'blue'}
          title={t(`home.steps.${name}.title`)}
          text={!done && t(`home.steps.${name}.text`)}
          badge={
            done ? (
              <Badge tone="green" label={t('common.done')} />
            ) : (
              <Icon name="chevron-right" size={22} color="muted" />
            )
          }
          onPress={done ? undefined : () => navigation.navigate(screen)}
        />
      ))}
    </RowsSection>
  );
}
