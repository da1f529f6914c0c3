import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { Button, Card, Sheet, Text } from '@/components/common';
import type { SharedFile } from '@/device';
import { useShareRequest } from '../adapters/shareSheet';

const PREVIEW_CHARACTER_COUNT = 2000;

function downloadFile({ name, mimeType, content }: SharedFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href =
    'uri' in content
      ? content.uri
      : URL.createObjectURL(new Blob([content.text], { type: mimeType }));
  link.click();
}

function FilePreview({ file: { name, content } }: { file: SharedFile }): ReactNode {
  if ('uri' in content) {
    return (
      <Image accessibilityLabel={name} source={content} resizeMode="contain" style={styles.image} />
    );
  }
  return (
    <Card>
      <Text variant="micro" tone="secondary" numberOfLines={12}>
        {content.text.slice(0, PREVIEW_CHARACTER_COUNT)}
      </Text>
    </Card>
  );
}

/** Stands in for the system share sheet: it previews the file and saves it as a download. */
export function ShareSheetHost(): ReactNode {
  const request = useShareRequest((state) => state.request);
  if (!request) return null;
  const { file, closeSheet } = request;

  function saveFile(): void {
    downloadFile(file);
    closeSheet();
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Portal.Host>
        <Sheet
          title="Share"
          onClose={closeSheet}
          footer={<Button label="Save file" icon="download-outline" onPress={saveFile} />}
        >
          <Text variant="strong">{file.name}</Text>
          <FilePreview file={file} />
        </Sheet>
      </Portal.Host>
    </View>
  );
}

const styles = StyleSheet.create({ image: { width: '100%', height: 320 } });
