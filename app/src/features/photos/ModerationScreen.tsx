import { api, type PhotoToReview } from '@league/contract';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { usePagedRead, useWrite } from '../../api';
import { Button, ConfirmSheet, dotted, Notice, PagedList, Row, Screen } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { namePhoto, REASON_LABELS } from './labels';
import { PhotoCard } from './PhotoCard';

export function ModerationScreen(): ReactNode {
  const queue = usePagedRead(api.listPhotosToReview, { id: useClub().id });
  const [rejecting, setRejecting] = useState<PhotoToReview | null>(null);
  const approve = useWrite(api.approvePhoto);
  const reject = useWrite(api.rejectPhoto, () => setRejecting(null));

  return (
    <Screen title="Photo moderation" fixed>
      <PagedList
        read={queue}
        empty={{
          glyph: Images,
          title: 'No photos to review',
          detail: 'New photos wait here, out of sight, until you approve them.',
        }}
        renderItem={(photo) => {
          const reasons = photo.reportedAs.map((reason) => REASON_LABELS[reason]);
          const verdict = photo.status === 'approved' ? 'Keep' : 'Approve';
          return (
            <PhotoCard photo={photo}>
              {reasons.length > 0 && (
                <Notice tone="danger" title="Reported" detail={dotted(...reasons)} />
              )}
              <Row gap="sm" wrap>
                <Button
                  compact
                  fill
                  kind="danger"
                  label="Reject"
                  spokenLabel={`Reject: ${namePhoto(photo)}`}
                  onPress={() => setRejecting(photo)}
                />
                <Button
                  compact
                  fill
                  label={verdict}
                  spokenLabel={`${verdict}: ${namePhoto(photo)}`}
                  busy={approve.isPending && approve.variables.id === photo.id}
                  onPress={() => approve.mutate({ id: photo.id })}
                />
              </Row>
            </PhotoCard>
          );
        }}
      />
      {rejecting && (
        <ConfirmSheet
          title="Reject this photo?"
          detail={`It is deleted, and ${rejecting.uploader.name} sees that it wasn't approved.`}
          action={{
            label: 'Reject it',
            busy: reject.isPending,
            onPress: () => reject.mutate({ id: rejecting.id }),
          }}
          onClose={() => setRejecting(null)}
        />
      )}
    </Screen>
  );
}
