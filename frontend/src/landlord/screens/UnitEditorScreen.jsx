import { UNIT_TYPES } from 'rental-lease-management/rules/enums';
import { newUnit } from 'rental-lease-management/rules/schemas/unit';
import { ChoiceField, FormScreen, TextField, useServerForm } from '../../components';
import { t } from '../../locales';
import { unitSaving, useUnit } from '../../services/api/units';
import { useFormat } from '../../locales/format';
import { EditorGate } from '../../components/form/EditorGate';
import { addedUnitId, useLastPlace } from '../components/units/lastAdded';

function UnitForm({ title, unit, onDone }) {
  const { id, name = '', buildingName = '', city = '', type = 'apartment' } = unit;
  const types = useFormat().options('unitType', UNIT_TYPES);
  const form = useServerForm({
    ...unitSaving(id),
    draft: `unit:${id ?? 'new'}`,
    schema: newUnit,
    defaults: { name, buildingName, city, type },
    doneText: t('common.saved'),
    onDone,
  });
  return (
    <FormScreen title={title} form={form} submit={{ title: t('units.save') }}>
      <TextField form={form} name="name" label={t('units.name')} hint={t('units.nameHint')} />
      <TextField form={form} name="buildingName" label={t('units.building')} optional />
      <TextField form={form} name="city" label={t('units.city')} />
      <ChoiceField form={form} name="type" label={t('units.type')} options={types} />
    </FormScreen>
  );
}

/** With `id` it edits. A new unit opens once saved, unless another form waits for it (`returns`). */
export default function UnitEditorScreen({ navigation, route }) {
  const { id, returns } = route.params ?? {};
  const query = useUnit(id);
  const { place, remember } = useLastPlace();
  const title = t(id ? 'units.editTitle' : 'units.newTitle');
  async function onAdded(unit) {
    await remember(unit);
    if (!returns) return navigation.replace('Unit', { id: unit.id });
    addedUnitId.set(unit.id);
    navigation.goBack();
  }
  if (!id) return place && <UnitForm title={title} unit={place} onDone={onAdded} />;
  return (
    <EditorGate title={title} query={query}>
      {(unit) => <UnitForm {...{ title, unit }} onDone={() => navigation.goBack()} />}
    </EditorGate>
  );
}
