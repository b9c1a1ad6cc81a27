/** Hands a document to the system's share sheet. */
export interface DocumentService {
  sharePdf: (fileName: string, html: string) => Promise<void>;
  shareJson: (fileName: string, json: string) => Promise<void>;
  /** Deletes the app's own copies of everything that it has shared. */
  deleteExports: () => void;
}
