import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { formatUnit, isolate } from 'rental-lease-management/rules/format';
import { Button, RecordField, Row, Stack } from '../../../components';
import { t } from '../../../locales';
import { unitRecords } from '../../../services/api/units';
import { addedUnitId } from './lastAdded';
import { occupancyOf, UNIT_ICONS } from './unitText';

const describe = (unit) => ({
  title: formatUnit(unit),
  text: `${isolate(unit.city)} · ${occupancyOf(unit).label}`,
  icon: UNIT_ICONS[unit.type],
});

/** Picks the form's `unitId`. A unit that is added from here is picked on return. */
export function UnitField({ form }) {
  const navigation = useNavigation();
  const [asked, setAsked] = useState(false);
  const { setValue } = form;
  useEffect(() => {
    if (asked)
      return addedUnitId.subscribe((id) => setValue('unitId', id, { shouldValidate: true }));
  }, [asked, setValue]);

  function add() {
    setAsked(true);
    navigation.navigate('UnitEditor', { returns: 'yes' });
  }
  return (
    <Stack gap={0}>
      <RecordField
        {...{ form, describe }}
        {...unitRecords}
        name="unitId"
        label={t('units.unit')}
        empty={{ title: t('units.empty'), text: t('units.emptyHint') }}
      />
      <Row>
        <Button compact variant="plain" icon="plus" title={t('units.add')} onPress={add} />
      </Row>
    </Stack>
  );
}
