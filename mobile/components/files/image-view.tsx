import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '@/hooks/use-theme';
import { usePinch } from './zoom';
import { ZoomBar } from './zoom-bar';

export interface DrawingProps {
  uri: string;
  name: string;
  /** This device cannot draw the file. */
  onFail(): void;
}

export function ImageView({ uri, name, onFail }: DrawingProps): ReactElement {
  const styles = useStyles();
  const [zoom, setZoom] = useState(1);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [shape, setShape] = useState<typeof frame>();
  const pinch = usePinch(zoom, setZoom);
  const { width, height } = shape ?? frame;
  const scale = zoom * (shape ? Math.min(frame.width / width, frame.height / height) : 1);
  return (
    <>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} {...pinch}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.grow}>
          <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.grow, styles.centred]}>
            <Image
              source={{ uri }}
              accessibilityLabel={name}
              contentFit="contain"
              // The file is on the device already, and a second copy would outlive sign-out.
              cachePolicy="none"
              style={[
                shape && styles.paper,
                { width: Math.floor(width * scale), height: Math.floor(height * scale) },
              ]}
              onLoad={({ source }) => setShape((known) => known ?? source)}
              onError={onFail}
            />
          </ScrollView>
        </ScrollView>
      </View>
      <ZoomBar zoom={zoom} onZoom={setZoom} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.surfaceMuted },
  grow: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: colors.paper },
}));
