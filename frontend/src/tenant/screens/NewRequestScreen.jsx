import { CATEGORIES, PRIORITIES } from 'rental-lease-management/rules/enums';
import { newRequest } from 'rental-lease-management/rules/schemas/request';
import {
  ChoiceField,
  EmptyState,
  FormScreen,
  Screen,
  TextField,
  useServerForm,
} from '../../components';
import { AttachmentField } from '../../components/attachments';
import { t } from '../../locales';
import { requestOpening, useRequestLeases } from '../../services/api/requests';
import { useFormat } from '../../locales/format';

/** The unit is chosen for the tenant only where there is no doubt. */
function obviousUnit(leases) {
  const active = leases.filter((lease) => lease.status === 'active');
  const likely = active.length > 0 ? active : leases;
  return likely.length === 1 ? likely[0].unitId : null;
}

function RequestForm({ leases, navigation }) {
  const format = useFormat();
  const form = useServerForm({
    draft: 'request',
    schema: newRequest,
    defaults: {
      unitId: obviousUnit(leases),
      category: null,
      description: '',
      priority: 'normal',
      photoPaths: [],
    },
    ...requestOpening,
    doneText: t('requests.sent'),
    onDone: ({ id }) => navigation.replace('Request', { id }),
  });
  const units = leases.map(({ unit }) => ({ value: unit.id, label: format.unit(unit) }));
  return (
    <FormScreen title={t('requests.newTitle')} form={form} submit={{ title: t('requests.send') }}>
      <ChoiceField cards form={form} name="unitId" label={t('requests.unit')} options={units} />
      <ChoiceField
        form={form}
        name="category"
        label={t('requests.category')}
        options={format.options('category', CATEGORIES)}
      />
      <TextField
        multiline
        form={form}
        name="description"
        label={t('requests.description')}
        hint={t('requests.descriptionHint')}
      />
      <ChoiceField
        form={form}
        name="priority"
        label={t('requests.priority')}
        options={format.options('priority', PRIORITIES)}
      />
      <AttachmentField
        optional
        form={form}
        name="photoPaths"
        kind="photos"
        label={t('requests.photos')}
      />
    </FormScreen>
  );
}

export default function NewRequestScreen({ navigation }) {
  const leases = useRequestLeases();
  if (leases.open.length > 0) return <RequestForm leases={leases.open} navigation={navigation} />;
  return (
    <Screen title={t('requests.newTitle')} query={leases}>
      {() => (
        <EmptyState
          icon="link-variant-off"
          title={t('requests.noUnit')}
          text={t('requests.noUnitHint')}
        />
      )}
    </Screen>
  );
}
