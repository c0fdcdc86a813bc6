import { Share } from 'react-native';

/** Opens the system's share sheet. Undefined where there is none. */
export const shareText: ((text: string) => void) | undefined = (message) => void Share.share({ message });
