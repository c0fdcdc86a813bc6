const { origin, hostname } = window.location;

// In development Metro serves the page, and the server runs beside it.
export const defaultServerUrl =
  process.env.EXPO_PUBLIC_API_URL ?? (__DEV__ ? `http://${hostname}:4000` : origin);
