import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '@/components/ui';
import { radius, space, type TextVariant } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { shareText } from '@/lib/share/share-text';
import { toast } from '@/stores/toast-store';

/** Something to pass on to another person. */
export function Copyable({ text, variant }: { text: string; variant: TextVariant }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = async (): Promise<void> => {
    if (await setStringAsync(text)) toast.success(t('copied'));
  };
  return (
    <Row wrap justify="space-between" style={styles.well}>
      <Text selectable variant={variant} style={styles.text}>
        {text}
      </Text>
      <Row>
        <Button compact variant="outline" icon="content-copy" label={t('copy')} onPress={() => void copy()} />
        {shareText && (
          <Button
            compact
            variant="outline"
            icon="ios-share"
            label={t('share')}
            onPress={() => shareText?.(text)}
          />
        )}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  well: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
  text: { maxWidth: '100%' },
}));
