import { router, useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePaneHeader } from '@/components/navigation/split-view';
import { Banner, Button, Column, Screen, TextField } from '@/components/ui';
import { linkedDocumentId } from '@/lib/slip/links';
import { useSession } from '@/stores/session-store';
import { CodeCamera } from './code-camera';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation('timeline');
  const header = usePaneHeader('/inbox');
  const focused = useIsFocused();
  const serverUrl = useSession((session) => session.serverUrl);
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<'scanned' | 'typed'>();
  // The camera reports one code many times a second.
  const opened = useRef(false);

  const open = (text: string, source: 'scanned' | 'typed'): void => {
    const id = linkedDocumentId(text, serverUrl);
    if (!id) return setRefused(source);
    if (!opened.current) router.replace(`/documents/${id}`);
    opened.current = true;
  };
  return (
    <Screen {...header} title={t('scan.title')} width="narrow">
      {focused && <CodeCamera onRead={(text) => open(text, 'scanned')} />}
      {refused === 'scanned' && <Banner tone="danger" message={t('scan.foreign')} />}
      <Column gap="md">
        <TextField
          label={t('scan.link')}
          hint={t('scan.linkHint')}
          error={refused === 'typed' ? t('scan.foreign') : undefined}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setRefused(undefined);
          }}
          onSubmitEditing={({ nativeEvent }) => open(nativeEvent.text, 'typed')}
          // A desk scanner types into whatever has the focus; on a phone the keyboard would cover the camera.
          autoFocus={Platform.select({ web: true })}
          selectTextOnFocus
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button label={t('scan.open')} variant="outline" onPress={() => open(typed, 'typed')} />
      </Column>
    </Screen>
  );
}
