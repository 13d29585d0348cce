import { useNavigation } from '@react-navigation/native';
import { isolate } from 'rental-lease-management/rules/format';
import { Badge, CompactRow, toneOf } from '../../../components';
import { RowsSection } from '../../../core/payments/RowsSection';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';

function lookOf({ type, status, category }, format) {
  if (type === 'request') {
    return {
      icon: 'wrench-outline',
      title: t('home.request', { category: format.label('category', category) }),
      statusText: format.label('requestStatus', status),
      screen: 'Request',
    };
  }
  return {
    icon: 'cash',
    title: t('home.payment'),
    statusText: format.label('confirmationStatus', status),
    screen: status === 'under_review' ? 'Review' : 'Payment',
  };
}

function ActivityRow({ record }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { id, status, amount, unit, tenantName, createdAt } = record;
  const { icon, title, statusText, screen } = lookOf(record, format);
  return (
    <CompactRow
      icon={icon}
      tone={toneOf(status)}
      title={`${title} · ${isolate(unit.name)}`}
      text={isolate(tenantName ?? unit.buildingName)}
      caption={format.moment(createdAt)}
      amount={amount}
      badge={<Badge status={status} label={statusText} />}
      onPress={() => navigation.navigate(screen, { id })}
    />
  );
}

export function Activity({ activity }) {
  if (activity.length === 0) return null;
  return (
    <RowsSection title={t('home.activity')}>
      {activity.map((record) => (
        <ActivityRow key={record.id} record={record} />
      ))}
    </RowsSection>
  );
}
