import { Linking, View } from 'react-native';
import { limits } from 'rental-lease-management/rules/limits';
import { Button, Field, Icon, Notice, Row, Spinner, Text, Touchable, useField } from '..';
import { t } from '../../locales';
import { useTheme } from '../../styles';
import { AttachedFile, AttachedPhoto } from './Attached';
import { useAttachmentStyles } from './attachments.styles';
import { CameraSheet } from './CameraSheet';
import { usePicking } from './usePicking';

const KINDS = {
  receipt: { most: 1, sources: ['camera', 'library', 'file'] },
  pdf: { most: 1, only: 'pdf', sources: ['file'] },
  photos: { most: limits.requestPhotos, only: 'photo', sources: ['camera', 'library'] },
};

const ICONS = { camera: 'camera-outline', library: 'image-outline', file: 'paperclip' };

function Sources({ label, sources, titleOf, preparing, invalid, disabled, onPick }) {
  const styles = useAttachmentStyles();
  const { colors } = useTheme();
  return (
    <View role="group" aria-label={label} style={[styles.tile, invalid && styles.invalidTile]}>
      {preparing ? (
        <View role="alert" style={styles.source}>
          <Spinner aria-hidden color={colors.accent} />
          <Text variant="label" color="secondary">
            {t('files.preparing')}
          </Text>
        </View>
      ) : (
        sources.map((source) => (
          <Touchable
            key={source}
            label={titleOf(source)}
            disabled={disabled}
            onPress={() => onPick(source)}
            style={styles.source}
          >
            <Icon name={ICONS[source]} size={26} color="accent" />
            <Text variant="label" color="accent" align="center">
              {titleOf(source)}
            </Text>
          </Touchable>
        ))
      )}
    </View>
  );
}

function Denied({ source, onPickFile }) {
  return (
    <Notice tone="amber" icon="camera-off-outline" text={t(`files.denied.${source}`)}>
      <Row wrap style={useAttachmentStyles().offers}>
        <Button compact variant="outline" title={t('files.chooseFile')} onPress={onPickFile} />
        {/* A page can't open its browser's settings. */}
        {Linking.openSettings && (
          <Button
            compact
            variant="outline"
            title={t('files.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
      </Row>
    </Notice>
  );
}

/** A form's `receipt`, `pdf` or `photos`. Its value is a path, or a list of them for photos. */
export function AttachmentField({ form, name, kind, label, hint, optional }) {
  const { value, onChange, error: formError } = useField(form, name);
  const { most, only, sources } = KINDS[kind];
  const single = most === 1;
  const paths = [value].flat().filter(Boolean);
  const setPaths = (next) => onChange(single ? (next[0] ?? null) : next);
  const { progress, waitFor } = form.uploads;
  const picking = usePicking({ paths, setPaths, most, only, waitFor });

  const error = picking.problem ?? formError;
  const ownHint = single
    ? t(`files.${kind}Hint`)
    : t('files.photoCount', { used: paths.length, most });
  const pdfTitle = t(paths.length > 0 ? 'files.replacePdf' : 'files.choosePdf');
  const attached = (path) => ({
    path,
    progress: progress[path],
    disabled: form.busy || picking.preparing,
    onRemove: () => picking.remove(path),
  });

  return (
    <Field {...{ label, optional, error }} hint={hint ?? ownHint}>
      {single && paths.map((path) => <AttachedFile key={path} {...attached(path)} />)}
      {!single && paths.length > 0 && (
        <Row wrap>
          {paths.map((path, index) => (
            <AttachedPhoto key={path} number={index + 1} {...attached(path)} />
          ))}
        </Row>
      )}
      <Sources
        label={label}
        sources={sources}
        titleOf={(source) => (only === 'pdf' ? pdfTitle : t(`files.${source}`))}
        preparing={picking.preparing}
        invalid={Boolean(error)}
        disabled={form.busy}
        onPick={picking.pick}
      />
      {picking.denied && <Denied source={picking.denied} onPickFile={() => picking.pick('file')} />}
      {picking.cameraOpen && <CameraSheet {...picking.camera} />}
    </Field>
  );
}
