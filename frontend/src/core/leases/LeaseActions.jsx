import { useNavigation } from '@react-navigation/native';
import { RemovalRow, SettingsGroup, SettingsRow } from '../../components';
import { t } from '../../locales';
import { leaseDecline, leaseRemoval } from '../../services/api/leases';

/** Closes every screen of a lease that is gone: its schedule may lie under this one. */
function leave(navigation, id) {
  const { routes } = navigation.getState();
  const first = routes.findIndex(({ params }) => [params?.id, params?.leaseId].includes(id));
  navigation.pop(routes.length - first);
}

export function LandlordActions({ lease }) {
  const navigation = useNavigation();
  const { id } = lease;
  return (
    <SettingsGroup title={t('leases.manage')}>
      <SettingsRow
        icon="pencil-outline"
        title={t('leases.editTitle')}
        onPress={() => navigation.navigate('LeaseEditor', { id })}
      />
      <SettingsRow
        icon="calendar-remove-outline"
        tone="amber"
        title={t(lease.terminatedOn ? 'leases.correctTermination' : 'leases.terminateTitle')}
        onPress={() => navigation.navigate('TerminateLease', { id })}
      />
      <RemovalRow
        title={t('leases.delete')}
        text={t('leases.deleteText')}
        lockedText={lease.canDelete === false && t('leases.deleteLocked')}
        confirmTitle={t('common.delete')}
        request={leaseRemoval(id)}
        doneText={t('leases.deleted')}
        onDone={() => leave(navigation, id)}
      />
    </SettingsGroup>
  );
}

export function TenantActions({ lease }) {
  const navigation = useNavigation();
  if (!lease.canDecline) return null;
  return (
    <SettingsGroup>
      <RemovalRow
        icon="link-variant-off"
        title={t('leases.decline')}
        text={t('leases.declineText')}
        confirmTitle={t('leases.declineConfirm')}
        request={leaseDecline(lease.id)}
        doneText={t('leases.declineDone')}
        onDone={() => leave(navigation, lease.id)}
      />
    </SettingsGroup>
  );
}
