import { useState } from 'react';
import { CheckRow } from '../../components';
import { t } from '../../locales';
import { canShareDevice, isSharedDevice, setSharedDevice } from '../../services/device/storage';

export function SharedDeviceChoice() {
  const [shared, setShared] = useState(isSharedDevice);
  if (!canShareDevice) return null;

  function choose(next) {
    setSharedDevice(next);
    setShared(next);
  }

  return (
    <CheckRow
      checked={shared}
      onChange={choose}
      title={t('signIn.sharedDevice')}
      text={t('signIn.sharedDeviceHint')}
    />
  );
}
