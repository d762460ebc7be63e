import type { ReactNode } from 'react';
import { Button, Card, Notice, Row, showFailure, Stack, Text } from '../../ui';
import { CONTEXT_LABELS } from './labels';
import { useFileUri } from './queue/photoFiles';
import type { QueuedPhoto } from './queue/queuedPhoto';
import { usePhotoQueue, useQueuedPhotos } from './queue/usePhotoQueue';
import { Thumbnail } from './Thumbnail';
import { UPLOAD_FAILED } from './withRetries';

/** Photos that are still on this phone: waiting to be sent, or given up on. */
export function QueuedPhotos(): ReactNode {
  return useQueuedPhotos().map((photo) => <QueuedPhotoCard key={photo.uploadId} photo={photo} />);
}

export function QueuedPhotoCard({ photo }: { photo: QueuedPhoto }): ReactNode {
  const { setFailure, remove } = usePhotoQueue();
  const retry = (): void => void setFailure(photo, null).catch(showFailure);
  const discard = (): void => void remove(photo).catch(showFailure);

  return (
    <Card>
      <Row>
        <Thumbnail uri={useFileUri(photo.uploadId)} />
        <Stack gap="none" fill>
          <Text variant="strong">{CONTEXT_LABELS[photo.matchId ? 'match' : 'profile']}</Text>
          <Text variant="small" colour="muted">
            {photo.failure ? 'Still on this phone' : 'Waiting to upload'}
          </Text>
        </Stack>
      </Row>
      {photo.failure ? (
        <>
          <Notice tone="danger" title={UPLOAD_FAILED} detail={photo.failure} />
          <Row gap="sm" wrap>
            <Button compact fill kind="plain" label="Discard" onPress={discard} />
            <Button compact fill kind="secondary" label="Retry" onPress={retry} />
          </Row>
        </>
      ) : null}
    </Card>
  );
}
