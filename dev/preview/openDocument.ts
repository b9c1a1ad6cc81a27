import type { SharedDocument } from '../fakes/documents/createFakeDocuments';

/** Stands in for the share sheet: opens a report in a new tab, to print, and downloads a payload. */
export function openDocument({ fileName, mimeType, content }: SharedDocument): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  if (mimeType === 'text/html') link.target = '_blank';
  else link.download = fileName;
  link.click();
}
