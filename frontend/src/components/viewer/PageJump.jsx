import { useState } from 'react';
import { tidyFigures } from 'rental-lease-management/rules/typing';
import { Button, Field, Sheet, TextBox } from '..';
import { t } from '../../locales';

export function PageJump({ pages, onJump, onClose }) {
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const range = t('files.pageRange', { pages });

  function go() {
    const page = Number(tidyFigures(typed));
    if (Number.isInteger(page) && page >= 1 && page <= pages) onJump(page);
    else setRefused(true);
  }

  return (
    <Sheet
      visible
      title={t('files.goToPage')}
      onClose={onClose}
      footer={<Button title={t('files.go')} onPress={go} />}
    >
      <Field label={t('files.pageNumber')} hint={range} error={refused && range}>
        <TextBox
          ltr
          autoFocus
          inputMode="numeric"
          label={t('files.pageNumber')}
          invalid={refused}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={go}
        />
      </Field>
    </Sheet>
  );
}
