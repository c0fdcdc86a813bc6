import { cleanup, configure } from '@testing-library/react-native/pure';
import { File } from 'expo-file-system';
import { device } from '@/lib/sync/device';
import { downloadFile, network } from './network';

configure({ asyncUtilTimeout: 60_000 });
File.downloadFileAsync = downloadFile;

// Sync updates the screens whenever the server answers, not within an `act`.
beforeEach(() => Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }) && undefined);

afterEach(async () => {
  cleanup();
  Object.assign(network, { connected: true, sent: [] });
  await device.signOut();
  jest.clearAllMocks();
});
