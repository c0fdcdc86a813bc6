// A background launch draws no screen, and so loads nothing under `app/`.
import '@/lib/files/upkeep';
import '@/lib/push/channel';
import '@/lib/sync/background';
import 'expo-router/entry';
import { device } from '@/lib/sync/device';

// Storage is read while the first screen is still being prepared.
void device.start();
