import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { CURRENCY } from 'rental-lease-management/rules/format';
import { currentLocale, t } from '../../locales';
import { useFormat } from '../../locales/format';
import { ChoiceCards, Segmented } from '../choices';
import { Icon } from '../Icon';
import { CheckRow } from '../rows';
import { Text } from '../Text';
import { TextBox } from '../TextBox';
import { DateInput } from './DateInput';
import { Field } from './Field';

// Every field takes `form`, `name`, `label`, and optionally `hint` and `optional`.

/** Binds a control of any kind to the form: `{value, onChange, onBlur, ref, error}`. */
export function useField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shown } = form;
  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);
  return { ...field, error: fieldState.error?.message };
}

export function TextField({ form, name, label, hint, optional, error: ownError, ...input }) {
  const { value, onChange, onBlur, ref, error: formError } = useField(form, name);
  const error = formError || ownError;
  return (
    <Field {...{ label, hint, optional, error }} locked={form.locked}>
      <TextBox
        label={label}
        invalid={error}
        inputRef={ref}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}

export function AmountField(props) {
  const currency = <Text color="muted">{CURRENCY[currentLocale()]}</Text>;
  return <TextField ltr inputMode="decimal" placeholder="0.00" end={currency} {...props} />;
}

export function PhoneField(props) {
  return (
    <TextField
      ltr
      inputMode="tel"
      placeholder={t('common.phoneExample')}
      start={<Icon name="cellphone" size={22} color="muted" />}
      {...props}
    />
  );
}

/** Holds `YYYY-MM-DD`, as do `min` and `max`. The Hijri date shows below it. */
export function DateField({ form, name, label, hint, optional, min, max }) {
  const { value, onChange, error } = useField(form, name);
  const format = useFormat();
  const caption = [value && format.hijri(value), hint].filter(Boolean).join(' · ');
  return (
    <Field {...{ label, optional, error }} hint={caption} locked={form.locked}>
      <DateInput {...{ label, value, onChange, min, max }} invalid={error} />
    </Field>
  );
}

/** One of `options`, as segments or, with `cards`, as rows that have room to explain. */
export function ChoiceField({ form, name, label, hint, optional, options, cards }) {
  const { value, onChange, error } = useField(form, name);
  const Choice = cards ? ChoiceCards : Segmented;
  return (
    <Field {...{ label, hint, optional, error }} locked={form.locked}>
      <Choice {...{ label, options, value, onChange }} />
    </Field>
  );
}

/** Holds true or false. */
export function CheckField({ form, name, label, hint }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <Field error={error} locked={form.locked}>
      <CheckRow title={label} text={hint} checked={value} onChange={onChange} />
    </Field>
  );
}
