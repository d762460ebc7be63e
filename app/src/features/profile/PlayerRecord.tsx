import type { PlayerProfile, SportForm } from '@league/contract';
import type { ReactNode } from 'react';
import { Divider } from '../../ui';
import { PlayerForm } from '../ratings/PlayerForm';
import { SportRecords } from './SportRecords';
import { Totals } from './Totals';

interface Props {
  player: PlayerProfile;
  form?: SportForm[];
}

export function PlayerRecord({ player: { id, sports }, form = [] }: Props): ReactNode {
  return (
    <>
      <Totals sports={sports} />
      <Divider />
      <SportRecords sports={sports} />
      <PlayerForm key={id} sports={form} />
    </>
  );
}
