const DOCUMENT_PATH = /^documents\/([\w-]{1,64})(?:\/timeline)?\/?(?:[?#].*)?$/;

/** All that a slip's QR code holds. */
export const documentLink = (serverUrl: string, id: string): string => `${serverUrl}/app/documents/${id}`;

/** The document that a scanned or pasted link names, or null unless it is this app's or this server's. */
export function linkedDocumentId(text: string, serverUrl: string): string | null {
  const link = text.trim();
  const starts = [`${serverUrl.toLowerCase()}/app/`, 'docflow:///', 'docflow://'];
  const start = starts.find((one) => link.toLowerCase().startsWith(one));
  return (start && DOCUMENT_PATH.exec(link.slice(start.length))?.[1]) ?? null;
}
