import type { CallOptions, Client } from '@league/contract';
import { MINUTE_MS } from '@league/rules';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServices } from '../../services';
import { ListRow, showFailure, type Glyph } from '../../ui';
import { saveFile } from './saveFile';

interface Props {
  title: string;
  detail?: string;
  glyph: Glyph;
  fileName: string;
  fetchFile: (call: Client, options: CallOptions) => Promise<Response>;
}

const TIMEOUT_MS = 2 * MINUTE_MS;

export function DownloadRow({ fileName, fetchFile, detail, ...row }: Props): ReactNode {
  const { call } = useServices();
  const { isPending, mutate } = useMutation({
    async mutationFn() {
      const response = await fetchFile(call, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      await saveFile(fileName, new Uint8Array(await response.arrayBuffer()));
    },
    onError: showFailure,
  });
  return (
    <ListRow
      {...row}
      detail={isPending ? 'Preparing the file…' : detail}
      onPress={isPending ? undefined : () => mutate()}
    />
  );
}
