import { api } from '@league/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useRead, useWrite } from '../../api';
import { Button, Card, ConfirmSheet, Empty, Loaded, openLink, Screen } from '../../ui';
import { shareText, Text } from '../../ui';

export function CalendarScreen(): ReactNode {
  const read = useRead(api.getCalendarLink, {});
  const create = useWrite(api.createCalendarLink);
  return (
    <Screen title="Calendar" refreshable>
      <Loaded read={read}>
        {({ url }) =>
          url ? (
            <CalendarLink url={url} />
          ) : (
            <Empty
              glyph={CalendarDays}
              title="Your matches, in your calendar"
              detail="Add one private link, and each time that you agree appears there, from all your clubs."
              action={{
                label: 'Make my link',
                busy: create.isPending,
                onPress: () => create.mutate({}),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function CalendarLink({ url }: { url: string }): ReactNode {
  const [isRevoking, setRevoking] = useState(false);
  const close = (): void => setRevoking(false);
  const revoke = useWrite(api.revokeCalendarLink, close);
  // This scheme makes a calendar subscribe, where https would import a copy that never changes.
  const subscription = url.replace(/^https?/, 'webcal');

  return (
    <>
      <Text colour="muted">
        Your calendar fetches changes by itself. Some take up to a day, so check the app for a late
        change.
      </Text>
      {Platform.OS !== 'android' && (
        <Button label="Add to Apple Calendar" onPress={() => openLink(subscription)} />
      )}
      <Button
        label="Add to Google Calendar"
        onPress={() =>
          openLink(`https://calendar.google.com/calendar/r?cid=${encodeURIComponent(subscription)}`)
        }
      />
      <Card>
        <Text variant="strong">For any other calendar</Text>
        <Text variant="small" selectable>
          {url}
        </Text>
        <Text variant="small" colour="muted">
          Anyone with this link can see when, where and whom you play.
        </Text>
        <Button compact kind="secondary" label="Share link" onPress={() => shareText(url)} />
      </Card>
      <Button kind="danger" label="Turn off link" onPress={() => setRevoking(true)} />
      {isRevoking && (
        <ConfirmSheet
          title="Turn off this link?"
          detail="Calendars that use it stop getting your matches. You can make a new link afterwards."
          action={{
            label: 'Turn it off',
            busy: revoke.isPending,
            onPress: () => revoke.mutate({}),
          }}
          onClose={close}
        />
      )}
    </>
  );
}
