import { create } from 'zustand';
import type { SharedFile, ShareSheet } from '@/device';

interface ShareRequest {
  file: SharedFile;
  closeSheet: () => void;
}

export const useShareRequest = create<{ request: ShareRequest | null }>(() => ({ request: null }));

/** Opens `ShareSheetHost`. Like the system sheet, it resolves when the sheet closes. */
export const shareSheet: ShareSheet = {
  deleteSharedFiles: () => useShareRequest.getState().request?.closeSheet(),

  shareFile: (file) =>
    new Promise((resolve) => {
      function closeSheet(): void {
        useShareRequest.setState({ request: null });
        resolve();
      }
      useShareRequest.setState({ request: { file, closeSheet } });
    }),

  async shareStreamedFile({ writeContent, ...file }) {
    const chunks: BlobPart[] = [];
    await writeContent((bytes) => chunks.push(bytes.slice()));
    await shareSheet.shareFile({ ...file, content: { text: await new Blob(chunks).text() } });
  },
  shareText: (text) =>
    shareSheet.shareFile({ name: 'message.txt', mimeType: 'text/plain', content: { text } }),
};
