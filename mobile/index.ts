// A background launch draws no screen, and so loads nothing under `app/`.
import '@/lib/files/upkeep';
import '@/lib/push/channel';
import '@/lib/sync/background';
import 'expo-router/entry';
