import { isChallengeLadder, type CompetitionSettings } from '@league/contract';
import { BEST_OF, scoringRules } from '@league/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { Chips, ChoiceField, dotted, Field, Icon, Row, Stack, Text, TouchableCard } from '../../ui';
import { isScoredByPar, scoringOptions } from '../competitions/labels';
import { LadderRuleFields } from './LadderRuleFields';
import { PointsField } from './PointsField';

interface Props {
  form: UseFormReturn<CompetitionSettings>;
  hasResults?: boolean;
}

/** Folded, because most clubs play by the usual rules. A fault inside unfolds it. */
export function HouseRuleFields({ form, hasResults }: Props): ReactNode {
  const { control, setValue } = form;
  const [wasOpened, setOpened] = useState(false);
  const { errors } = useFormState({ control });
  const [type, format, sport, scoring, bestOf, pointsTable] = useWatch({
    control,
    name: ['type', 'format', 'sport', 'scoring', 'bestOf', 'pointsTable'],
  });
  const isOpen = wasOpened || Boolean(errors.bestOf ?? errors.pointsTable ?? errors.scoring);
  const rules = scoringRules({ sport, scoring, bestOf });
  const gameLengths = isScoredByPar(sport) ? [] : scoringOptions(sport);
  const nameLength = (length: number): string =>
    length === 1 ? `One ${rules.unit}` : `Best of ${length}`;

  function chooseLength(length: number): void {
    if (length === rules.bestOf) return;
    setValue('bestOf', length);
    setValue('pointsTable', null, { shouldValidate: true });
  }

  return (
    <>
      <TouchableCard label="House rules" aria-expanded={isOpen} onPress={() => setOpened(!isOpen)}>
        <Row>
          <Stack gap="none" fill>
            <Text variant="strong">House rules</Text>
            <Text variant="small" colour="muted">
              {dotted(nameLength(rules.bestOf), pointsTable ? 'Your own points' : 'Usual points')}
            </Text>
          </Stack>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} colour="accent" />
        </Row>
      </TouchableCard>
      {isOpen && (
        <>
          <Field label="Match length" error={errors.bestOf?.message}>
            <Chips
              label="Match length"
              options={BEST_OF.map((value) => ({ value, label: nameLength(value) }))}
              value={rules.bestOf}
              onChange={chooseLength}
              disabled={hasResults}
            />
          </Field>
          {gameLengths.length > 1 && (
            <ChoiceField
              control={control}
              name="scoring"
              label="Games"
              options={gameLengths}
              disabled={hasResults}
            />
          )}
          {isChallengeLadder({ type, format }) && <LadderRuleFields control={control} />}
          <PointsField form={form} format={{ sport, scoring, bestOf }} hasResults={hasResults} />
        </>
      )}
    </>
  );
}
