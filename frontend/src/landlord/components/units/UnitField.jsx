import { useNavigation } from '@react-navigation/native';
import { formatUnit } from 'rental-lease-management/rules/format';
import { Notice, RecordField } from '../../../components';
import { t } from '../../../locales';
import { useUnits } from '../../../services/api/units';
import { UNIT_ICONS } from './unitText';

const describe = (unit) => ({
  title: formatUnit(unit),
  text: `${unit.city} · ${t(unit.activeLease ? 'units.let' : 'units.vacant')}`,
  icon: UNIT_ICONS[unit.type],
});

/** Picks the form's `unitId`. A landlord with no unit yet can add one and come back. */
export function UnitField({ form }) {
  const navigation = useNavigation();
  const hasNone = useUnits().items?.length === 0;
  const empty = { title: t('units.empty'), text: t('units.emptyHint') };
  const add = {
    title: t('units.add'),
    onPress: () => navigation.navigate('UnitEditor', { returns: true }),
  };
  return (
    <>
      {hasNone && <Notice text={empty.text} action={add} />}
      <RecordField
        {...{ form, describe, empty }}
        name="unitId"
        label={t('units.unit')}
        path="/units"
      />
    </>
  );
}
