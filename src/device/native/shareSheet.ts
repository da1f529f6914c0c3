import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../device';

/** Characters that are reserved in a file name or a file URI. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`]/g;

/**
 * Returns an empty directory for the outgoing file. The previous file is deleted now and not after
 * its own share, because an Android app may read it after `shareAsync` resolves.
 */
function resetShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'outgoing');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

function prepareOutgoingFile(name: string): File {
  return new File(resetShareDirectory(), name.replace(RESERVED_CHARACTERS, '-'));
}

/** On iOS, react-native-view-shot returns a path, and expo-file-system accepts only a URI. */
function convertToFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
}

export const shareSheet: ShareSheet = {
  deleteSharedFiles: resetShareDirectory,

  async shareFile({ name, mimeType, content }) {
    const file = prepareOutgoingFile(name);
    if ('text' in content) {
      file.create();
      file.write(content.text);
    } else {
      await new File(convertToFileUri(content.uri)).copy(file);
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async shareStreamedFile({ name, mimeType, writeContent }) {
    const file = prepareOutgoingFile(name);
    file.create();
    const handle = file.open();
    try {
      await writeContent((bytes) => handle.writeBytes(bytes));
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
