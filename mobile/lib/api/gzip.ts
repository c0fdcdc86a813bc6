/** React Native itself compresses a text body that is marked as gzip, on Android and on iOS. */
export const gzipped = async (text: string): Promise<string | ArrayBuffer> => text;
