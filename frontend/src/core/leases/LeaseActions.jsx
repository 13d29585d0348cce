import { useNavigation } from '@react-navigation/native';
import { QuickAction, RemovalRow, SettingsGroup, TileGrid } from '../../components';
import { t } from '../../locales';
import { leaseDecline, leaseRemoval } from '../../services/api/leases';

/** Closes every screen of a lease that is gone: its schedule may lie under this one. */
function leave(navigation, id) {
  const { routes } = navigation.getState();
  const first = routes.findIndex(({ params }) => [params?.id, params?.leaseId].includes(id));
  navigation.pop(routes.length - first);
}

function landlordsActions(lease) {
  const { id, terminatedOn, renewalId } = lease;
  return [
    { icon: 'pencil-outline', label: t('leases.editTitle'), to: ['LeaseEditor', { id }] },
    { icon: 'table-edit', label: t('tables.edit'), to: ['TableEditor', { leaseId: id }] },
    renewalId && {
      icon: 'autorenew',
      label: t('leases.openRenewal'),
      to: ['Contract', { id: renewalId }],
    },
    !renewalId &&
      !terminatedOn && {
        icon: 'autorenew',
        label: t('leases.renewTitle'),
        to: ['LeaseEditor', { renewsId: id }],
      },
    {
      icon: 'calendar-remove-outline',
      tone: 'amber',
      label: t(terminatedOn ? 'leases.correctTermination' : 'leases.terminateTitle'),
      to: ['TerminateLease', { id }],
    },
  ];
}

export function LeaseActions({ lease }) {
  const navigation = useNavigation();
  const leaseId = lease.id;
  const actions = [
    {
      icon: 'file-table-outline',
      tone: 'blue',
      label: t('leases.statement'),
      to: ['Statement', { leaseId }],
    },
    {
      icon: 'receipt-text-outline',
      tone: 'blue',
      label: t('leases.documents'),
      to: ['LeaseDocuments', { leaseId }],
    },
    ...(lease.party === 'landlord' ? landlordsActions(lease) : []),
  ];
  return (
    <TileGrid>
      {actions.filter(Boolean).map(({ to, ...action }) => (
        <QuickAction key={action.label} {...action} onPress={() => navigation.navigate(...to)} />
      ))}
    </TileGrid>
  );
}

export function LeaseDeletion({ lease }) {
  const navigation = useNavigation();
  const { id } = lease;
  return (
    <SettingsGroup>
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

export function LeaseDecline({ lease }) {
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
