import { api } from '@league/contract';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type ReactNode } from 'react';
import { usePagedRead, useWrite } from '../../api';
import { Button, ConfirmSheet, ListRow, PagedList, RowGroup, Screen, showToast } from '../../ui';
import { describeUse } from './describeUse';
import { useLastWrite } from './useLastWrite';

export function DevicesScreen(): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const devices = usePagedRead(api.listDevices, {});
  const one = useWrite(api.signOutDevice, () => showToast('That device is signed out'));
  const all = useLastWrite(api.signOutEverywhere, () => showToast('Signed out everywhere'));

  return (
    <Screen
      title="Signed-in devices"
      fixed
      footer={<Button kind="danger" label="Sign out everywhere" onPress={() => setAsking(true)} />}
    >
      <PagedList
        joined
        read={devices}
        empty={{ glyph: MonitorSmartphone, title: 'No device is signed in' }}
        renderItem={(device) => {
          const name = device.name ?? 'Unknown device';
          return (
            <RowGroup>
              <ListRow
                glyph={MonitorSmartphone}
                title={name}
                detail={describeUse(device)}
                actions={
                  !device.isThisDevice && (
                    <Button
                      compact
                      kind="secondary"
                      label="Sign out"
                      spokenLabel={`Sign out ${name}`}
                      busy={one.isPending && one.variables.id === device.id}
                      onPress={() => one.mutate({ id: device.id })}
                    />
                  )
                }
              />
            </RowGroup>
          );
        }}
      />
      {isAsking && (
        <ConfirmSheet
          title="Sign out everywhere?"
          detail="This device is signed out too. If someone else may know your password, reset it from the sign-in screen."
          action={{ label: 'Sign out all devices', busy: all.isPending, onPress: all.mutate }}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
