import { MIME_TYPES } from '@grief/shared/vault/document-type';
import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactNode } from 'react';
import { Loading } from '../../ui/progress';
import type { ViewerProps } from '../abilities/vault';
import { Zoomable } from '../zoomable';
import { toJpeg } from './pictures';

const LONGEST_SIDE = 4096;

/** Without white behind it, a scan with a clear background is black on black at night. */
const PAPER: CSSProperties = {
  width: '100%',
  boxSizing: 'border-box',
  background: 'white',
  border: '1px solid var(--line)',
  borderRadius: 4,
};

export function PictureViewer({ bytes, type, label, onError }: ViewerProps): ReactNode {
  const [address, setAddress] = useState<string>();
  const onFailure = useEffectEvent(onError);

  useEffect(() => {
    const picture = new Blob([bytes], { type: MIME_TYPES[type] });
    const showable = type === 'heic' ? toJpeg(picture, LONGEST_SIDE) : Promise.resolve(picture);
    const making = showable.then((blob) => URL.createObjectURL(blob));
    making.then(setAddress, () => onFailure());
    return () => void making.then(URL.revokeObjectURL, () => undefined);
  }, [bytes, type]);

  return (
    <Zoomable>
      {address ? <img src={address} alt={label} onError={onError} style={PAPER} /> : <Loading />}
    </Zoomable>
  );
}
