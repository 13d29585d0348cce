import { useState } from 'react';
import { Screen } from '../../components';
import { t } from '../../locales';
import { shareFile } from '../../services/files';
import { FileView } from '../../components/viewer/FileView';

export default function ViewerScreen({ route }) {
  const { url, version, title, fileName = title } = route.params;
  const [sharing, setSharing] = useState(false);

  async function share() {
    setSharing(true);
    await shareFile({ url, version, fileName });
    setSharing(false);
  }

  const action = {
    icon: 'share-variant-outline',
    label: t('files.share'),
    disabled: sharing,
    onPress: share,
  };
  return (
    <Screen title={title} scroll={false} actions={[action]}>
      <FileView url={url} version={version} label={title} />
    </Screen>
  );
}
