import { CameraView, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Loader } from '@/components/ui';
import { useInFront } from '@/hooks/use-in-front';
import { CameraOff, Viewfinder, type CodeCameraProps } from './viewfinder';

export function CodeCamera({ onRead }: CodeCameraProps): ReactElement {
  const [permission, ask, check] = useCameraPermissions();
  const [failed, setFailed] = useState(false);
  const inFront = useInFront();
  // The permission may have changed while the user was in Settings.
  useEffect(() => void (inFront && check()), [inFront, check]);

  if (!permission) return <Loader />;
  if (!permission.granted && !permission.canAskAgain)
    return <CameraOff why="inSettings" onPress={() => void openSettings()} />;
  if (!permission.granted) return <CameraOff why="notAsked" onPress={() => void ask()} />;
  if (failed) return <CameraOff why="failed" onPress={() => setFailed(false)} />;
  return (
    <Viewfinder>
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onRead(data)}
        onMountError={() => setFailed(true)}
      />
    </Viewfinder>
  );
}
