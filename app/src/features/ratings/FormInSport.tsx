import { nameSport, type SportForm } from '@league/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Row, Stack, Text } from '../../ui';
import { PlayerLink } from '../profile/PlayerLink';
import { RatingChart } from './RatingChart';
import { RecentForm } from './RecentForm';
import { describeHeadToHead } from './wording';

export function FormInSport({ form }: { form: SportForm }): ReactNode {
  const { sport, rating, recent, againstViewer, bestPartners } = form;
  return (
    <>
      {rating && (
        <Stack gap="none">
          <Text variant="label" colour="muted">
            {nameSport(sport)} rating
          </Text>
          <Row wrap>
            <Text variant="display" figures>
              {rating.value}
            </Text>
            {rating.isProvisional && <Badge label="Provisional" />}
          </Row>
          <RatingChart trend={rating} />
        </Stack>
      )}
      <Fact label="Recent form">
        <RecentForm verdicts={recent} />
      </Fact>
      {againstViewer && (
        <Fact label="Against you">
          <Text variant="strong" figures>
            {describeHeadToHead(againstViewer)}
          </Text>
        </Fact>
      )}
      {bestPartners.length > 0 && <BestPartners partners={bestPartners} />}
    </>
  );
}

function Fact({ label, children }: { label: string; children?: ReactNode }): ReactNode {
  return (
    <Row wrap gap="sm" style={styles.fact}>
      <Text variant="label" colour="muted">
        {label}
      </Text>
      {children}
    </Row>
  );
}

function BestPartners({ partners }: { partners: SportForm['bestPartners'] }): ReactNode {
  return (
    <Stack gap="sm">
      <Fact label="Best partners" />
      {partners.map(({ won, played, ...person }) => {
        const record = `Won ${won} of ${played}`;
        return (
          <PlayerLink key={person.id} people={[person]} label={`${person.name}, ${record}`}>
            <Row>
              <Avatar person={person} size={32} />
              <Stack gap="none" fill>
                <Text variant="strong">{person.name}</Text>
                <Text variant="small" colour="muted" figures>
                  {record}
                </Text>
              </Stack>
            </Row>
          </PlayerLink>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ fact: { justifyContent: 'space-between' } });
