import type { Attachment } from '@docflow/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, IconButton, IconDisc, Row, Text, Touchable, type IconName } from '@/components/ui';
import { size, space, type Tone } from '@/constants/theme';
import { errorText } from '@/lib/api/error-text';
import { typeAndSize } from '@/lib/files/describe';
import { confirm } from '@/stores/confirm-store';
import { toast } from '@/stores/toast-store';

export type ShownFile = Pick<Attachment, 'id' | 'fileName' | 'mimeType' | 'sizeBytes'>;

const looks: [mimeType: RegExp, icon: IconName, tone: Tone][] = [
  [/pdf/, 'picture-as-pdf', 'accent'],
  [/^image/, 'image', 'info'],
  [/excel|spreadsheet/, 'table-chart', 'success'],
  [/powerpoint|presentation/, 'slideshow', 'warning'],
];

interface FileRowProps {
  file: ShownFile;
  /** Without it the row is not a button, and its children may hold some. */
  onOpen?(): void;
  removal?: { warning: string; run(): Promise<unknown> };
  children?: ReactNode;
}

export function FileRow({ file, onOpen, removal, children }: FileRowProps): ReactElement {
  const { t } = useTranslation('files');
  const name = file.fileName;
  const [, icon = 'description', tone = 'neutral'] = looks.find(([type]) => type.test(file.mimeType)) ?? [];

  const remove = async (): Promise<void> => {
    const question = { title: t('remove.title'), confirmLabel: t('remove.confirm'), destructive: true };
    if (removal && (await confirm({ ...question, message: removal.warning })))
      await removal.run().catch((error) => toast.error(errorText(error)));
  };

  const content = (
    <>
      <IconDisc icon={icon} tone={tone} />
      <Column fill gap="xxs">
        <Text weight="semibold" numberOfLines={2} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="small" color="textMuted">
          {typeAndSize(file)}
        </Text>
        {children}
      </Column>
    </>
  );
  return (
    <Row gap="xxs" align="flex-start">
      {onOpen ? (
        <Touchable aria-label={t('open', { name })} onPress={onOpen} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {removal && (
        <IconButton
          icon="close"
          label={t('remove.label', { name })}
          onPress={() => void remove()}
          style={styles.remove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minHeight: size.row, flexDirection: 'row', gap: space.md, padding: space.md },
  remove: { marginTop: space.md, marginRight: space.xs },
});
