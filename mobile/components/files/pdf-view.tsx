import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Loader } from '@/components/ui';
import { space } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import type { DrawingProps } from './image-view';
import { PdfPassword } from './pdf-password';
import { PdfSurface } from './pdf/surface';
import type { PdfProblem, PdfPosition } from './pdf/types';
import { ZoomBar } from './zoom-bar';

export function PdfView({ uri, name, onFail }: DrawingProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { colors } = useTheme();
  const [zoom, setZoom] = useState(1);
  const [password, setPassword] = useState<string>();
  const [problem, setProblem] = useState<PdfProblem>();
  const [position, setPosition] = useState<PdfPosition>();

  const unlock = (typed: string): void => {
    setPassword(typed);
    setProblem(undefined);
  };
  if (problem === 'locked') return <PdfPassword wrong={password !== undefined} onSubmit={unlock} />;
  return (
    <>
      {problem === 'incomplete' && (
        <View style={styles.notice}>
          <Banner tone="warning" message={t('viewer.incomplete')} />
        </View>
      )}
      <View style={styles.frame}>
        <PdfSurface
          uri={uri}
          name={name}
          password={password}
          zoom={zoom}
          ground={colors.surfaceMuted}
          onZoom={setZoom}
          onPosition={setPosition}
          onProblem={(found) => (found === 'unreadable' ? onFail() : setProblem(found))}
        />
        {!position && (
          <View style={StyleSheet.absoluteFill}>
            <Loader />
          </View>
        )}
      </View>
      <ZoomBar zoom={zoom} onZoom={setZoom} position={position && t('viewer.position', { ...position })} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.surfaceMuted },
  notice: { padding: space.sm },
}));
