import { useState } from 'react';
import { addDays, addMonths } from 'rental-lease-management/rules/dates';
import { checkInput, fieldErrors } from 'rental-lease-management/rules/schemas/check';
import { exportPeriod } from 'rental-lease-management/rules/schemas/document';
import { Field, Screen, Segmented, SubmitButton, Text } from '../../components';
import { DateInput } from '../../components/form/DateInput';
import { currentLocale, t } from '../../locales';
import { useFormat } from '../../locales/format';
import { paymentsSheet } from '../../services/api/documents';
import { useToday } from '../../services/device/today';
import { shareFile } from '../../services/files';

function usualPeriods(today) {
  const [month, year] = [`${today.slice(0, 7)}-01`, `${today.slice(0, 4)}-01-01`];
  return {
    thisMonth: { from: month, to: today },
    lastMonth: { from: addMonths(month, -1), to: addDays(month, -1) },
    thisYear: { from: year, to: today },
    lastYear: { from: addMonths(year, -12), to: addDays(year, -1) },
  };
}

export default function DocumentsExportScreen() {
  const format = useFormat();
  const periods = usualPeriods(useToday());
  const [choice, setChoice] = useState({ usual: 'thisMonth' });
  const [busy, setBusy] = useState(false);
  const period = choice.typed ?? periods[choice.usual];
  const { data, problems = [] } = checkInput(exportPeriod, period);
  const errors = fieldErrors(problems, currentLocale());

  async function share() {
    setBusy(true);
    await shareFile({ ...paymentsSheet(data), fileName: t('documents.export.fileName', data) });
    setBusy(false);
  }

  function dateField(name) {
    const [label, value, error] = [t(`documents.export.${name}`), period[name], errors[name]];
    const onChange = (date) => setChoice({ typed: { ...period, [name]: date } });
    return (
      <Field {...{ label, error }} hint={!error && format.hijri(value)} locked={busy}>
        <DateInput {...{ label, value, onChange }} invalid={error} />
      </Field>
    );
  }

  const submit = (
    <SubmitButton
      icon="file-excel-outline"
      title={t('documents.export.submit')}
      disabled={!data}
      busy={busy}
      onPress={share}
    />
  );
  const options = Object.keys(periods).map((value) => ({
    value,
    label: t(`documents.export.periods.${value}`),
  }));
  return (
    <Screen title={t('documents.export.title')} footer={submit}>
      <Text color="secondary">{t('documents.export.text')}</Text>
      <Field label={t('documents.export.period')} locked={busy}>
        <Segmented
          label={t('documents.export.period')}
          options={options}
          value={choice.usual}
          onChange={(usual) => setChoice({ usual })}
        />
      </Field>
      {dateField('from')}
      {dateField('to')}
    </Screen>
  );
}
