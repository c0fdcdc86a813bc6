export const defaultServerUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
