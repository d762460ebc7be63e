import type { PlayerProfile } from '@league/contract';
import type { ReactNode } from 'react';
import { Divider } from '../../ui';
import { PlayerForm } from '../ratings/PlayerForm';
import { SportRecords } from './SportRecords';
import { Totals } from './Totals';

export function PlayerRecord({ player: { id, sports } }: { player: PlayerProfile }): ReactNode {
  return (
    <>
      <Totals sports={sports} />
      <Divider />
      <SportRecords sports={sports} />
      <PlayerForm key={id} memberId={id} />
    </>
  );
}
