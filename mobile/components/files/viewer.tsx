import type { Attachment } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  Layer,
  Loader,
  Overlays,
  Row,
  Text,
} from '@/components/ui';
import { size, space } from '@/constants/theme';
import { useOpenFile } from '@/hooks/use-open-file';
import { themedStyles } from '@/hooks/use-theme';
import { errorText } from '@/lib/api/error-text';
import { useCachedFiles } from '@/lib/files/cached';
import { fileSummary } from '@/lib/files/describe';
import { saveFile } from '@/lib/files/save-file';
import type { UnsentFile } from '@/lib/files/unsent';
import { toast } from '@/stores/toast-store';
import { ImageView } from './image-view';
import { PdfView } from './pdf-view';
import { ProgressBar } from './progress-bar';

interface ViewerProps {
  file: Attachment | UnsentFile;
  onClose(): void;
}

function Download({ id, name }: { id: string; name: string }): ReactElement {
  const { t } = useTranslation('files');
  const fraction = useCachedFiles(({ progress }) => progress[id]);
  return (
    <>
      {fraction !== undefined && (
        <ProgressBar percent={Math.round(fraction * 100)} label={t('viewer.downloading', { name })} />
      )}
      <Loader />
    </>
  );
}

/** Shows a PDF or an image over the whole screen, and offers any file to another app. */
export function Viewer({ file, onClose }: ViewerProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { uri, error, retry } = useOpenFile(file);
  const [undrawable, setUndrawable] = useState(false);
  const { fileName, mimeType } = file;

  const openElsewhere = (): void => {
    if (uri)
      saveFile({ fileName, mimeType, data: { uri } }).catch((failure) => toast.error(errorText(failure)));
  };
  const isPdf = mimeType === 'application/pdf';
  const drawn = !undrawable && (isPdf || mimeType.startsWith('image/'));
  const Drawing = isPdf ? PdfView : ImageView;

  return (
    <Layer label={fileName} onClose={onClose}>
      <View
        style={[
          styles.screen,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <Row gap="xs" style={styles.header}>
          <IconButton icon="close" label={t('common:close')} onPress={onClose} />
          <Column fill>
            <Text variant="heading" heading={2} numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </Text>
            <Text variant="caption" color="textMuted">
              {fileSummary({ afterApproval: false, ...file })}
            </Text>
          </Column>
          {!!uri && drawn && (
            <IconButton
              icon="open-in-new"
              color="accent"
              label={t('viewer.elsewhere')}
              onPress={openElsewhere}
            />
          )}
        </Row>
        {!!error && <ErrorState title={t('viewer.failed')} message={errorText(error)} onRetry={retry} />}
        {!error && !uri && <Download id={file.id} name={fileName} />}
        {!!uri && drawn && <Drawing uri={uri} name={fileName} onFail={() => setUndrawable(true)} />}
        {!!uri && !drawn && (
          <EmptyState icon="description" title={t('viewer.noPreview')} message={t('viewer.noPreviewHint')}>
            <Button icon="open-in-new" label={t('viewer.elsewhere')} onPress={openElsewhere} />
          </EmptyState>
        )}
      </View>
      <Overlays />
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { padding: space.sm, borderBottomWidth: size.line, borderColor: colors.border },
}));
