import { api, type Sponsor } from '@league/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRead } from '../../api';
import { Card, IconButton, openLink, Row, space, Stack, Text, Touchable } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { FadeIn } from './FadeIn';
import { SponsorLogo } from './SponsorLogo';
import { useRotation } from './useRotation';

/** The club's active sponsors, one at a time. With none, it takes no room. */
export function SponsorStrip(): ReactNode {
  const { sponsors = [] } = useRead(api.listSponsors, { id: useClub().id }).data ?? {};
  const active = sponsors.filter((sponsor) => sponsor.active);
  const { index, isTurning, isFirstTurn, pause, next } = useRotation(active.length);
  const shown = active[index];
  if (!shown) return null;

  return (
    <Card role="region" aria-label="Sponsors" gap="none" style={styles.strip}>
      <FadeIn key={shown.id} instant={isFirstTurn || !isTurning} style={styles.turn}>
        <SponsorTurn sponsor={shown} />
      </FadeIn>
      {active.length > 1 && (
        <IconButton
          colour="outline"
          {...(isTurning
            ? { label: 'Pause sponsors', glyph: Pause, onPress: pause }
            : { label: 'Next sponsor', glyph: ChevronRight, onPress: next })}
        />
      )}
    </Card>
  );
}

function SponsorTurn({ sponsor: { name, logoUrl, link } }: { sponsor: Sponsor }): ReactNode {
  const content = (
    <Row wrap>
      <SponsorLogo logo={logoUrl} />
      <Stack gap="none" fill style={styles.name}>
        <Text variant="small" colour="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          Sponsored by
        </Text>
        <Text
          variant="label"
          colour={link ? 'accent' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
      </Stack>
    </Row>
  );
  if (!link) return content;
  return (
    <Touchable role="link" label={`Sponsored by ${name}`} onPress={() => openLink(link)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', padding: space.sm, marginBottom: space.sm },
  name: { minWidth: 92 },
  turn: { flex: 1 },
});
