import { api } from '@league/contract';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { SwitchRow } from '../../ui';
import { useClub } from '../clubs/currentClub';

export function RatingsSwitch(): ReactNode {
  const { id } = useClub();
  const { data: saved } = useRead(api.getRatingSettings, { id });
  const save = useWrite(api.setRatingSettings);
  const areShown = (save.isPending ? save.variables.body : saved)?.areShown ?? true;
  return (
    <SwitchRow
      glyph={TrendingUp}
      title="Show ratings"
      detail={
        areShown
          ? 'Members see ratings and chances'
          : 'Hidden from everyone. You can still seed by them'
      }
      value={areShown}
      disabled={!saved || save.isPending}
      onChange={(value) => save.mutate({ id, body: { areShown: value } })}
    />
  );
}
