import { MOST_PHOTOS, type PagePhoto } from '@grief/shared/contract/memorial';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Photo } from '../../../data/photo';
import { PhotoSender } from '../../../data/photo-sender';
import { EmptyState } from '../../../ui/empty-state';
import { Field } from '../../../ui/field';
import { useTheme } from '../../../ui/theme';
import { RADIUS } from '../../../ui/tokens';
import { BoardChooser } from './board-chooser';
import type { Form } from './form';
import { ItemList } from './item-list';

export function PhotosPart({ spaceId, draft: { photos }, errors, change, onOpeningPhotos }: Form): ReactNode {
  const { colors } = useTheme();
  const frame = { height: 200, borderRadius: RADIUS.control, backgroundColor: colors.sunken };
  const list = { items: photos, onChange: (items: PagePhoto[]) => change({ photos: items }) };
  return (
    <>
      {photos.length === 0 ? (
        <EmptyState
          icon={Images}
          tone="memory"
          title="Show them as you knew them"
          text={`Add up to ${MOST_PHOTOS} photos. Each can have a caption, and you can put them in any order.`}
        />
      ) : (
        <ItemList noun="photo" {...list}>
          {({ id, caption }, index, changePhoto) => (
            <>
              <Photo id={id} fit="contain" label={`Photo ${index + 1}`} style={frame} />
              <Field
                serif
                label={`Caption for photo ${index + 1}`}
                value={caption}
                error={errors[`photos.${index}.caption`]}
                onChangeText={(typed) => changePhoto({ caption: typed })}
              />
            </>
          )}
        </ItemList>
      )}
      <PhotoSender
        fillsRow
        spaceId={spaceId}
        label="Add photos"
        most={MOST_PHOTOS - photos.length}
        ids={photos.map(({ id }) => id)}
        onChosen={(ids) => list.onChange([...photos, ...ids.map((id) => ({ id, caption: '' }))])}
        onOpening={onOpeningPhotos}
      >
        <BoardChooser
          {...list}
          spaceId={spaceId}
          most={MOST_PHOTOS}
          itemFrom={({ photo }) => photo && { id: photo.id, caption: '' }}
        >
          {({ id }) => <Photo id={id} fit="contain" style={frame} />}
        </BoardChooser>
      </PhotoSender>
    </>
  );
}
