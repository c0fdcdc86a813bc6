import { allowedExtension, type Attachment } from '@docflow/domain';
import { i18n } from '../i18n';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

const sizeText = (bytes: number): string =>
  bytes < MEGABYTE
    ? i18n.t('files:kilobytes', { value: Math.ceil(bytes / KILOBYTE) })
    : i18n.t('files:megabytes', { value: bytes / MEGABYTE });

type Described = Pick<Attachment, 'fileName' | 'sizeBytes'>;

export const typeAndSize = ({ fileName, sizeBytes }: Described): string =>
  `${allowedExtension(fileName)?.toUpperCase()} · ${sizeText(sizeBytes)}`;

/** For a place with no room for a badge. */
export const fileSummary = (file: Described & Pick<Attachment, 'afterApproval'>): string =>
  file.afterApproval ? `${typeAndSize(file)} · ${i18n.t('files:afterApproval')}` : typeAndSize(file);
