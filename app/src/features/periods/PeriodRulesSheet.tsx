import { api, MOST_PLACES_MOVED, periodRules, type Competition } from '@league/contract';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useCheckedForm, useSend } from '../../api';
import { ChoiceField, RowGroup, Sheet, SubmitButton, SwitchRow } from '../../ui';

const PLACES = Array.from({ length: MOST_PLACES_MOVED }, (_, index) => index + 1).map((value) => ({
  value,
  label: `${value} up, ${value} down`,
}));

interface Props {
  competition: Competition;
  onClose: () => void;
}

export function PeriodRulesSheet({ competition, onClose }: Props): ReactNode {
  const { id, endDate, placesMoved } = competition;
  const send = useSend();
  const rollsOver = competition.rollsOver && endDate !== null;
  const form = useCheckedForm(periodRules, { placesMoved, rollsOver }, async (body) => {
    await send(api.setPeriodRules, { id, body });
    onClose();
  });
  const { value, onChange } = useController({ control: form.control, name: 'rollsOver' }).field;

  return (
    <Sheet title="Promotion and roll-over" isUnsaved={form.isUnsaved} onClose={onClose}>
      <ChoiceField control={form.control} name="placesMoved" label="In each box" options={PLACES} />
      <RowGroup>
        <SwitchRow
          glyph={CalendarSync}
          title="Roll over by itself"
          detail={
            endDate
              ? 'The next period starts the afternoon after the last day, or once every result is settled.'
              : 'Give the competition an end date first.'
          }
          disabled={!endDate}
          value={value}
          onChange={onChange}
        />
      </RowGroup>
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
}
