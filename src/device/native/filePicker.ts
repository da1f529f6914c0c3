import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../device';

export const filePicker: FilePicker = {
  async pickFile() {
    // GPX, FIT and TCX have no MIME type that phones agree on, so a filter would hide valid files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes(), blob: file };
  },
};
