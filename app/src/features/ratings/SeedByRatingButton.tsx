import { api, type Competition } from '@league/contract';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { Button, ConfirmSheet } from '../../ui';

export function SeedByRatingButton({ competition }: { competition: Competition }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const seed = useWrite(api.seedByRating, close);
  if (competition.entrantCount < 2) return null;

  return (
    <>
      <Button
        kind="secondary"
        glyph={ArrowDownWideNarrow}
        label="Seed by rating"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Seed by rating?"
          detail="This replaces the order that you have now. The highest rated go to the top, and anyone with no rating to the bottom."
          action={{
            kind: 'primary',
            label: 'Put in rating order',
            busy: seed.isPending,
            onPress: () => seed.mutate({ id: competition.id }),
          }}
          onClose={close}
        />
      )}
    </>
  );
}
