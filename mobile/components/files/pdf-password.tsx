import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Text, TextField } from '@/components/ui';
import { size, space } from '@/constants/theme';

export function PdfPassword({
  wrong,
  onSubmit,
}: {
  wrong: boolean;
  onSubmit(password: string): void;
}): ReactElement {
  const { t } = useTranslation('files');
  const [password, setPassword] = useState('');
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <Text variant="heading">{t('viewer.locked')}</Text>
      <TextField
        label={t('viewer.password')}
        error={wrong ? t('viewer.wrongPassword') : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => onSubmit(password)}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="go"
      />
      <Button icon="lock-open" label={t('viewer.unlock')} onPress={() => onSubmit(password)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: size.narrow, alignSelf: 'center', gap: space.lg, padding: space.xxl },
});
