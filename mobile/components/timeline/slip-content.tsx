import type { DocumentBundle } from '@docflow/domain';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Column, Text } from '@/components/ui';
import { radius, size, space } from '@/constants/theme';
import { useAttempt } from '@/hooks/use-attempt';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { documentLink } from '@/lib/slip/links';
import { printer } from '@/lib/slip/printer';
import { drawSlip } from '@/lib/slip/slip';
import type { Slip } from '@/lib/slip/types';
import { useMe, useSession } from '@/stores/session-store';
import { toast } from '@/stores/toast-store';
import { useClock } from './use-clock';

export default function SlipContent({ bundle }: { bundle: DocumentBundle }): ReactElement {
  const { t } = useTranslation(['timeline', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const me = useMe();
  const clock = useClock();
  const orgName = useSession((session) => session.organization?.name ?? '');
  const link = useSession((session) => documentLink(session.serverUrl, bundle.document.id));
  const [running, attempt] = useAttempt<'print' | 'share' | 'copy'>();
  useEffect(() => printer.clear, []);

  const { print, share } = printer;
  const draw = (): Promise<Slip> => drawSlip({ bundle, link, me, orgName, clock });
  const copy = async (): Promise<void> => {
    if (await setStringAsync(link)) toast.success(t('common:copied'));
  };
  return (
    <Column gap="md">
      <View accessible role="img" aria-label={t('slip.code')} style={styles.code}>
        <QRCode value={link} size={size.qrCode} color={colors.ink} backgroundColor={colors.paper} />
      </View>
      <Text variant="small" color="textMuted" align="center">
        {t('slip.about')} {t('slip.safe')}
      </Text>
      <Button
        label={t(share ? 'slip.print' : 'slip.printOrSave')}
        icon="print"
        loading={running === 'print'}
        onPress={() => attempt('print', () => draw().then(print))}
      />
      {share && (
        <Button
          label={t('slip.share')}
          icon="share"
          variant="outline"
          loading={running === 'share'}
          onPress={() => attempt('share', () => draw().then(share))}
        />
      )}
      <Button
        label={t('slip.copyLink')}
        icon="link"
        variant="outline"
        onPress={() => attempt('copy', copy)}
      />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  code: { alignSelf: 'center', padding: space.lg, borderRadius: radius.card, backgroundColor: colors.paper },
}));
