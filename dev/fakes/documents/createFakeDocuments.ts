import type { DocumentService } from '@/services/documents/documentService';
import { createEmitter } from '@/utils/emitter';

export interface SharedDocument {
  fileName: string;
  /** A PDF is kept as the HTML that the phone would print. */
  mimeType: 'text/html' | 'application/json';
  content: string;
}

export function createFakeDocuments() {
  const state = { documents: [] as SharedDocument[] };
  const shares = createEmitter<SharedDocument>();

  function shareDocument(document: SharedDocument): Promise<void> {
    state.documents.push(document);
    shares.emit(document);
    return Promise.resolve();
  }

  const service: DocumentService = {
    sharePdf: (fileName, content) => shareDocument({ fileName, mimeType: 'text/html', content }),
    shareJson: (fileName, content) =>
      shareDocument({ fileName, mimeType: 'application/json', content }),
    deleteExports: () => {
      state.documents = [];
    },
  };
  return { service, state, subscribeToShares: shares.subscribe };
}
