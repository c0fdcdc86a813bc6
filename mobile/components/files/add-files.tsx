import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner, Button, Column, Row, Text } from '@/components/ui';
import { errorText } from '@/lib/api/error-text';
import { pickFiles, scanPage, type PickedFile } from '@/lib/files/pickers';
import { keepPicked, type UnsentFile } from '@/lib/files/unsent';
import { upload } from '@/lib/files/uploads';

interface AddFilesProps {
  target: UnsentFile['target'];
  /** How many files the target has on the server. */
  attached: number;
}

interface Problem {
  title?: string;
  message: string;
}

/** The file picker and the camera, with whatever they refused. */
export function AddFiles({ target, attached }: AddFilesProps): ReactElement {
  const { t } = useTranslation('files');
  const [problems, setProblems] = useState<Problem[]>([]);
  const [cameraDenied, setCameraDenied] = useState(false);

  const add = async (picked: PickedFile[] | 'denied'): Promise<void> => {
    if (picked === 'denied') return setCameraDenied(true);
    if (picked.length === 0) return;
    const kept: UnsentFile[] = [];
    const refused: Problem[] = [];
    for (const file of picked) {
      await keepPicked(file, target, attached).then(
        (unsent) => kept.push(unsent),
        (error) => refused.push({ title: file.fileName, message: errorText(error) }),
      );
    }
    setCameraDenied(false);
    setProblems(refused);
    for (const file of kept) void upload(file);
  };
  const pick = (): Promise<void> => pickFiles().then(add, () => setProblems([{ message: t('pickFailed') }]));
  const scan = (): Promise<void> =>
    scanPage().then(add, () => setProblems([{ message: t('camera.failed') }]));

  return (
    <Column gap="sm">
      {problems.map((problem, index) => (
        <Banner key={index} tone="danger" {...problem} />
      ))}
      {cameraDenied && (
        <Banner tone="warning" icon="no-photography" title={t('camera.denied')} message={t('camera.howTo')}>
          <Row>
            <Button
              compact
              variant="secondary"
              label={t('camera.settings')}
              onPress={() => void Linking.openSettings()}
            />
          </Row>
        </Banner>
      )}
      <Row wrap>
        <Button compact variant="outline" icon="attach-file" label={t('add')} onPress={() => void pick()} />
        <Button compact variant="outline" icon="photo-camera" label={t('scan')} onPress={() => void scan()} />
      </Row>
      <Text variant="caption" color="textMuted">
        {t('limits')}
      </Text>
    </Column>
  );
}
