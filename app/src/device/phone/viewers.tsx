import { newId } from '@grief/shared/ids';
import { MIME_TYPES } from '@grief/shared/vault/document-type';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { ViewerProps } from '../abilities/vault';
import { useDevice } from '../context';
import { Zoomable } from '../zoomable';

/** The system's PDF renderers read only files. One is here while it is on the screen, and never backed up. */
export const previews = new Directory(Paths.cache, 'previews');

export function PdfViewer({ bytes, onError }: ViewerProps): ReactNode {
  const { colors } = useTheme();
  const [source, setSource] = useState<string>();
  const [place, setPlace] = useState('');
  const onFailure = useEffectEvent(onError);

  useEffect(() => {
    const file = new File(previews, `${newId()}.pdf`);
    try {
      file.create({ intermediates: true });
      file.write(bytes);
      setSource(file.uri);
    } catch {
      onFailure();
    }
    return () => void (file.exists && file.delete());
  }, [bytes]);

  return (
    <>
      {source && (
        <PdfRendererView
          source={source}
          style={{ flex: 1, backgroundColor: colors.sunken }}
          onPageChange={(index, count) => setPlace(`Page ${index + 1} of ${count}`)}
          onError={onError}
        />
      )}
      <Text variant="small" color="textSoft" style={{ textAlign: 'center', paddingVertical: 4 }}>
        {place}
      </Text>
    </>
  );
}

export function PictureViewer({ bytes, type, label, onError }: ViewerProps): ReactNode {
  const { pictureUri } = useDevice();
  const { uri, release } = useMemo(() => pictureUri(bytes, MIME_TYPES[type]), [pictureUri, bytes, type]);
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  useEffect(() => release, [release]);
  return (
    <Zoomable>
      <Image
        accessible
        alt={label}
        source={{ uri }}
        // Any other policy would keep the decrypted picture after the screen has closed.
        cachePolicy="none"
        contentFit="contain"
        style={{ width: '100%', aspectRatio, backgroundColor: 'white' }}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={onError}
      />
    </Zoomable>
  );
}
