import { useEffect, useEffectEvent, useState } from 'react';
import { t } from '../locales';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextBox, useBoxStyles } from './TextBox';

/** Calls `onSearch` with the trimmed text once typing pauses. */
export function SearchField({ placeholder = t('common.search'), onSearch }) {
  const styles = useBoxStyles();
  const [text, setText] = useState('');
  const search = useEffectEvent(() => onSearch(text.trim()));

  useEffect(() => {
    const timer = setTimeout(search, 300);
    return () => clearTimeout(timer);
  }, [text]);

  const clear = (
    <IconButton
      icon="close"
      label={t('common.clear')}
      onPress={() => setText('')}
      style={styles.trailingButton}
    />
  );
  return (
    <TextBox
      label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      maxLength={80}
      autoCorrect={false}
      returnKeyType="search"
      start={<Icon name="magnify" size={22} color="muted" />}
      end={text ? clear : null}
    />
  );
}
