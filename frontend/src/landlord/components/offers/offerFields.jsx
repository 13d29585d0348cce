// The offer form's fields that come with a shortcut.
import { useWatch } from 'react-hook-form';
import { localPhone } from 'rental-lease-management/rules/phone';
import { Button, DateField, PhoneField, Row, Stack, TextField } from '../../../components';
import { t } from '../../../locales';
import { useOffers } from '../../../services/api/offers';

/** A field over a button that puts `value` in it. With no `title` there is no button. */
function WithShortcut({ form, name, icon, title, value, children }) {
  const fill = () => form.setValue(name, value, { shouldValidate: true, shouldDirty: true });
  return (
    <Stack gap={2}>
      {children}
      {title ? (
        <Row>
          <Button compact variant="plain" {...{ icon, title }} onPress={fill} />
        </Row>
      ) : null}
    </Stack>
  );
}

export function StartDateField({ form }) {
  const field = { form, name: 'startDate' };
  const isSet = useWatch({ control: form.control, name: field.name });
  return (
    <WithShortcut {...field} icon="close" title={isSet && t('offers.noStartDate')} value="">
      <DateField
        optional
        {...field}
        label={t('offers.startDate')}
        hint={!isSet && t('offers.startDateHint')}
      />
    </WithShortcut>
  );
}

export function TermsField({ form }) {
  const field = { form, name: 'terms' };
  const isEmpty = !useWatch({ control: form.control, name: field.name });
  const last = useOffers().items?.find(({ terms }) => terms)?.terms;
  const title = isEmpty && last && t('offers.lastTerms');
  return (
    <WithShortcut {...field} icon="history" title={title} value={last}>
      <TextField
        optional
        multiline
        {...field}
        label={t('offers.terms')}
        placeholder={t('offers.termsExample')}
        hint={t('offers.termsHint')}
      />
    </WithShortcut>
  );
}

/** The number that the landlord signs in with is printed only if they choose it. */
export function ContactField({ form, ownPhone }) {
  const field = { form, name: 'contactPhone' };
  const isEmpty = !useWatch({ control: form.control, name: field.name });
  const title = isEmpty && t('offers.useOwnPhone');
  return (
    <WithShortcut {...field} icon="cellphone" title={title} value={localPhone(ownPhone)}>
      <PhoneField optional {...field} label={t('offers.contact')} hint={t('offers.contactHint')} />
    </WithShortcut>
  );
}
