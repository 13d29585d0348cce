import { useState } from 'react';
import { t } from '../../locales';
import { usePagedList, useRecord } from '../../services/api/queries';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { PagedList } from '../PagedList';
import { SearchField } from '../SearchField';
import { SettingsRow } from '../settings';
import { Sheet } from '../Sheet';
import { Field } from './Field';
import { useField } from './fields';
import { PickerBox } from './PickerBox';

function Records({ path, params, describe, empty, searchable = true, chosenId, onPick }) {
  const [q, setQ] = useState('');
  const list = usePagedList(path, { ...params, q });
  const row = (record) => (
    <SettingsRow
      {...describe(record)}
      end={record.id === chosenId && <Icon name="check-circle" size={24} color="accent" />}
      onPress={() => onPick(record)}
    />
  );
  const header = searchable && <SearchField onSearch={setQ} />;
  return <PagedList {...{ list, header, empty }} filtered={Boolean(q)} renderItem={row} />;
}

/**
 * Holds the id of a record from the list at `path`. `describe(record)` gives its
 * `{title, text, icon}`; `params`, `empty` and `searchable` shape the list.
 */
export function RecordField({ form, name, label, hint, optional, onPick, ...records }) {
  const { value, onChange, error } = useField(form, name);
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState(null);
  // An id from a draft or a default comes without its record.
  const known = picked?.id === value;
  const fetched = useRecord(value && !known && `${records.path}/${value}`);
  const record = known ? picked : fetched.data;

  function pick(next) {
    setPicked(next);
    onChange(next?.id ?? null);
    setOpen(false);
    onPick?.(next);
  }

  const clear = <Button variant="outline" title={t('common.clear')} onPress={() => pick(null)} />;
  return (
    <Field {...{ label, hint, optional, error }} locked={form.locked}>
      <PickerBox
        label={label}
        icon="chevron-down"
        invalid={error}
        text={value && (record ? records.describe(record).title : '…')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        tall
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
        footer={optional && value && clear}
      >
        <Records {...records} chosenId={value} onPick={pick} />
      </Sheet>
    </Field>
  );
}
