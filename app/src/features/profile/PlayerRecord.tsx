import type { SportRecord } from '@league/contract';
import type { ReactNode } from 'react';
import { Divider } from '../../ui';
import { SportRecords } from './SportRecords';
import { Totals } from './Totals';

export function PlayerRecord({ sports }: { sports: SportRecord[] }): ReactNode {
  return (
    <>
      <Totals sports={sports} />
      <Divider />
      <SportRecords sports={sports} />
    </>
  );
}
