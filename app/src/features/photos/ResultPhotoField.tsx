import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { PickedPicture } from '../../ports/photoPicker';
import { IconButton, ListRow, RowGroup } from '../../ui';
import { CONTEXT_LABELS } from './labels';
import { Thumbnail } from './Thumbnail';
import { usePicker } from './usePicker';

interface Props {
  picture: PickedPicture | null;
  onChange: (picture: PickedPicture | null) => void;
}

export function ResultPhotoField({ picture, onChange }: Props): ReactNode {
  const picker = usePicker('match', onChange);
  return (
    <>
      <RowGroup>
        {picture ? (
          <ListRow
            leading={<Thumbnail uri={picture.uri} />}
            title={CONTEXT_LABELS.match}
            detail="Shown once approved"
            actions={
              <IconButton
                label="Remove photo"
                glyph={X}
                colour="muted"
                onPress={() => onChange(null)}
              />
            }
          />
        ) : (
          <ListRow glyph={ImagePlus} title="Add a photo" detail="Optional" onPress={picker.open} />
        )}
      </RowGroup>
      {picker.prompt}
    </>
  );
}
