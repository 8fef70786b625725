import { type PhotoSize } from '@grief/shared/contract/files';
import { PHOTO_SIZES } from '@grief/shared/photo-sizes';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Bytes } from '../device/abilities/photos';
import { useDevice } from '../device/context';
import { useSession } from './app-services';
import { loadPhoto } from './photo-cache';
import { useQueue } from './uploads/hooks';
import { PHOTO_UPLOADS, useIsUnsent } from './uploads/photos';
import { useUserData } from './user-data';

const FIRST_RETRY_MS = 2000;

interface Frame {
  /** What a screen reader says. Without it, the picture is passed over. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** Gives the frame its size, so that nothing moves when the picture arrives. */
  style?: StyleProp<ViewStyle>;
  /** Shown until the picture covers it. */
  children?: ReactNode;
}

/** A picture from bytes. It keeps trying, less and less often, for as long as it is on the screen. */
export function Picture({
  load,
  mime,
  label,
  fit = 'cover',
  style,
  children,
}: Frame & { load(): Promise<Bytes | undefined>; mime: string }): ReactNode {
  const { pictureUri, network } = useDevice();
  const [shown, setShown] = useState<{ load: unknown; uri: string }>();

  useEffect(() => {
    let wanted = true;
    let picture: ReturnType<typeof pictureUri> | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function attempt(wait = FIRST_RETRY_MS): Promise<void> {
      const bytes = picture ? undefined : await load().catch(() => undefined);
      clearTimeout(timer);
      if (!wanted || picture) return;
      if (bytes) {
        picture = pictureUri(bytes, mime);
        setShown({ load, uri: picture.uri });
      } else timer = setTimeout(() => attempt(wait * 2), wait);
    }
    const stop = network.subscribe(() => attempt());
    void attempt();
    return () => {
      wanted = false;
      stop();
      clearTimeout(timer);
      picture?.release();
    };
  }, [load, mime, pictureUri, network]);

  return (
    <View style={[{ overflow: 'hidden', alignItems: 'center', justifyContent: 'center' }, style]}>
      {children}
      {shown?.load === load && (
        <Image
          source={{ uri: shown.uri }}
          resizeMode={fit}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** One of the user's or the family's photos. Once seen, all but the full size also show offline. */
export function Photo({
  id,
  size = 'thumbnail',
  ...frame
}: Frame & { id: string; size?: PhotoSize }): ReactNode {
  const session = useSession();
  const { database } = useUserData();
  const { bytesOf } = useQueue(PHOTO_UPLOADS);
  const unsent = useIsUnsent(id);
  const load = useCallback(
    () => (unsent ? bytesOf(id) : loadPhoto(session, database, id, size)),
    [unsent, bytesOf, session, database, id, size],
  );
  return <Picture {...frame} load={load} mime={unsent ? 'image/jpeg' : PHOTO_SIZES[size].mime} />;
}
