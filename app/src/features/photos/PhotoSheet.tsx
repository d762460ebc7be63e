import { api, REPORT_REASONS } from '@league/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWrite } from '../../api';
import { ListRow, Picture, RowGroup, Sheet, showToast, Text } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { namePhoto, REASON_LABELS } from './labels';
import { RemovePhotoSheet, type PhotoSheetProps } from './RemovePhotoSheet';

/** The whole picture, and what the viewer may do about it. */
export function PhotoSheet({ photo, onClose }: PhotoSheetProps): ReactNode {
  const { id } = useClub();
  const { can, uploader } = photo;
  const [step, setStep] = useState<'look' | 'report' | 'remove'>('look');
  const hide = useWrite(api.hidePhotosOf, () => {
    showToast(`Photos from ${uploader.name} are hidden`);
    onClose();
  });

  if (step === 'report') return <ReportSheet photo={photo} onClose={onClose} />;
  if (step === 'remove' || photo.status === 'rejected')
    return <RemovePhotoSheet photo={photo} onClose={onClose} />;
  return (
    <Sheet title={namePhoto(photo)} onClose={onClose}>
      <Picture url={photo.url} contentFit="contain" style={styles.picture} />
      <RowGroup>
        {can.report && (
          <ListRow glyph={Flag} title="Report photo" onPress={() => setStep('report')} />
        )}
        {can.report && (
          <ListRow
            glyph={EyeOff}
            title={`Hide photos from ${uploader.name}`}
            detail="Only for you. Undo it in Profile."
            onPress={() => hide.mutate({ id, memberId: uploader.id })}
          />
        )}
        {(can.remove || can.reject) && (
          <ListRow danger glyph={Trash} title="Remove photo" onPress={() => setStep('remove')} />
        )}
      </RowGroup>
    </Sheet>
  );
}

function ReportSheet({ photo: { id }, onClose }: PhotoSheetProps): ReactNode {
  const report = useWrite(api.reportPhoto, () => {
    showToast('Reported to the club admins');
    onClose();
  });
  return (
    <Sheet title="What's wrong with it?" onClose={onClose}>
      <Text colour="muted">An admin will look at it again. Your name isn't shown.</Text>
      <RowGroup>
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={REASON_LABELS[reason]}
            onPress={() => report.mutate({ id, body: { reason } })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 1 },
});
