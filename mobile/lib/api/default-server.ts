import Constants from 'expo-constants';

// In development the server runs beside Metro.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const defaultServerUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:4000`;
