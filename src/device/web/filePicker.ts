import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../device';

export const webFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      blob: file,
    };
  },
};
