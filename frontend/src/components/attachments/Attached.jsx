import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { isolate } from 'rental-lease-management/rules/format';
import { Icon, IconButton, ProgressBar, Row, Stack, Text, Touchable } from '..';
import { t } from '../../locales';
import { fileUrl } from '../../services/files';
import { findAttachment } from '../../services/files/attachments';
import { isPdf } from '../../services/files/formats';
import { useAttachmentStyles } from './attachments.styles';
import { FileThumbnail } from './FileThumbnail';

const PHOTO_SIZE = 108;

function sizeText(bytes) {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return t('files.kilobytes', { size: kilobytes });
  return t('files.megabytes', { size: (kilobytes / 1024).toFixed(1) });
}

/** One file as a row. A file that was already on the server has no name or size to show. */
export function AttachedFile({ path, progress, disabled, onRemove }) {
  const styles = useAttachmentStyles();
  const [record, setRecord] = useState(null);
  useEffect(() => void findAttachment(path).then(setRecord), [path]);
  const name = record?.name ? isolate(record.name) : t('files.attached');

  return (
    <Row gap={12} style={styles.fileRow}>
      <FileThumbnail
        url={fileUrl(path)}
        label={t('files.attached')}
        fileName={record?.name}
        size={60}
      />
      <Stack gap={4} grow>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        {progress != null && <ProgressBar value={progress} label={t('files.uploading')} />}
        {progress == null && record && (
          <Text variant="caption" color="muted">
            {[t(isPdf(record.type) ? 'files.pdf' : 'files.photo'), sizeText(record.size)]
              .map(isolate)
              .join(' · ')}
          </Text>
        )}
      </Stack>
      <IconButton
        icon="trash-can-outline"
        color="error"
        label={t('files.remove', { name: t('files.attached') })}
        disabled={disabled}
        onPress={onRemove}
      />
    </Row>
  );
}

export function AttachedPhoto({ path, number, progress, disabled, onRemove }) {
  const styles = useAttachmentStyles();
  const name = t('files.photoNumber', { number });
  return (
    <View>
      <FileThumbnail url={fileUrl(path)} label={name} size={PHOTO_SIZE} />
      {progress != null && (
        <View style={styles.photoProgress}>
          <ProgressBar value={progress} label={t('files.uploading')} />
        </View>
      )}
      <Touchable
        label={t('files.remove', { name })}
        disabled={disabled}
        onPress={onRemove}
        style={styles.removePhoto}
      >
        <View style={styles.removeMark}>
          <Icon name="close" size={18} color="onPrimary" />
        </View>
      </Touchable>
    </View>
  );
}
