import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { currentLocale, t } from '../../locales';
import { useTheme } from '../../styles';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

/** iOS has no date dialog, so its calendar sits in a sheet. */
export function Calendar({ title, value, onPick, onClose, ...dates }) {
  const { dark, colors } = useTheme();
  const [chosen, setChosen] = useState(value);
  const done = <Button title={t('common.done')} onPress={() => onPick(chosen)} />;
  return (
    <Sheet visible title={title} onClose={onClose} footer={done}>
      <DateTimePicker
        {...dates}
        mode="date"
        display="inline"
        value={chosen}
        onValueChange={(_, instant) => setChosen(instant)}
        // A Saudi locale would otherwise bring the Hijri calendar and Arabic-Indic digits.
        locale={`${currentLocale()}@calendar=gregorian;numbers=latn`}
        accentColor={colors.accent}
        themeVariant={dark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}
