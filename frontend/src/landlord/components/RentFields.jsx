import { FREQUENCIES } from 'rental-lease-management/rules/enums';
import { AmountField, ChoiceField } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';

/** The annual rent, held under `name`, and how often it is paid. */
export function RentFields({ form, name }) {
  const options = useFormat().options('frequency', FREQUENCIES);
  return (
    <>
      <AmountField form={form} name={name} label={t('leases.rent')} hint={t('leases.rentHint')} />
      <ChoiceField form={form} name="frequency" label={t('leases.frequency')} options={options} />
    </>
  );
}
