import { Platform } from 'react-native';

/** iOS ignores a modal that opens or closes while another is still closing, and then takes no more touches. */
export const LAYER_GAP_MS = Platform.OS === 'ios' ? 80 : 0;
