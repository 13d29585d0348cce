import { useWatch } from 'react-hook-form';
import { FormSubmit, Segmented, Sheet, TextField, useServerForm } from '../../components';
import { t } from '../../locales';
import { isConflict } from '../../services/api/payments';

/**
 * Asks why, then sends `request` (`useServerForm`'s options) with `fixed` and the answer under
 * `name`. `presets` fill the answer in one tap. A 409 goes to `onConflict`.
 */
export function ReasonSheet(props) {
  const { title, label, name, presets, request, fixed, submit, children } = props;
  const { onDone, onConflict, onClose } = props;
  const form = useServerForm({
    ...request,
    defaults: { [name]: '' },
    toInput: (values) => ({ ...values, ...fixed }),
    onDone,
    onError(error) {
      if (isConflict(error)) onConflict(error);
      return isConflict(error);
    },
  });
  const reason = useWatch({ control: form.control, name });
  const footer = <FormSubmit form={form} variant="danger" {...submit} />;
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      {children}
      {presets && (
        <Segmented
          label={t('review.commonReasons')}
          options={presets.map((text) => ({ value: text, label: text }))}
          value={reason}
          onChange={(text) => form.setValue(name, text, { shouldValidate: true })}
        />
      )}
      <TextField form={form} name={name} label={label} multiline />
    </Sheet>
  );
}
