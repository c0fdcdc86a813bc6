export type UploadPart = Blob | { uri: string; name: string; type: string };

interface NativeForm {
  getParts?(): { headers: Record<string, string> }[];
}

const encodeName = (name: string): string =>
  encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

export function fileForm(part: UploadPart, fileName: string): FormData {
  const form: FormData & NativeForm = new FormData();
  form.append('file', part as Blob, fileName);
  // React Native percent-encodes a name without saying so, and the server would keep it that way.
  const parts = form.getParts?.();
  const disposition = `form-data; name="file"; filename*=UTF-8''${encodeName(fileName)}`;
  if (parts)
    form.getParts = () =>
      parts.map((each) => ({ ...each, headers: { ...each.headers, 'content-disposition': disposition } }));
  return form;
}
