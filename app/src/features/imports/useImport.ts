import { api, describeBytes, LIMITS, Refusal } from '@league/contract';
import type { CallOptions, ImportedDraft, ImportPreview } from '@league/contract';
import { MINUTE_MS } from '@league/rules';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useSend } from '../../api';
import { useServices } from '../../services';
import { count, showToast } from '../../ui';
import { useDraftClub } from '../clubs/currentClub';
import { readPicked } from './readPicked';

type Bytes = Uint8Array<ArrayBuffer>;
type Source = 'file' | { pasted: string };

export interface CheckedList extends ImportPreview {
  clubId: string;
  bytes: Bytes;
}

const patiently = (): CallOptions => ({ signal: AbortSignal.timeout(MINUTE_MS) });

/** Has the server read a list. Its data is null if the picker was closed with no file chosen. */
export function useCheckList(): UseMutationResult<CheckedList | null, Error, Source> {
  const { call } = useServices();
  const { id } = useDraftClub();
  return useMutation({
    async mutationFn(source: Source) {
      const bytes = source === 'file' ? await pickFile() : new TextEncoder().encode(source.pasted);
      return (
        bytes && {
          clubId: id,
          bytes,
          ...(await call(api.previewImport, { id, body: bytes }, patiently())),
        }
      );
    },
  });
}

/** Imports a list, then shows what it made: the draft if one was asked for, or else the members. */
export function useImport({
  clubId: id,
  bytes,
}: CheckedList): (draft?: ImportedDraft) => Promise<void> {
  const navigation = useNavigation();
  const send = useSend();
  return async (query) => {
    const made = await send(api.importMembers, { id, query, body: bytes }, patiently());
    showToast(made.added > 0 ? `${count(made.added, 'member')} added` : 'Members are up to date');
    navigation.dispatch(
      made.competitionId
        ? StackActions.replace('Competition', { id: made.competitionId })
        : StackActions.replace('Members'),
    );
  };
}

async function pickFile(): Promise<Bytes | null> {
  // Of any type: phones disagree on what a CSV file's is, and would grey some out.
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!picked) return null;
  if ((picked.size ?? 0) > LIMITS.importBytes)
    throw new Refusal('tooLarge', `The limit for a file is ${describeBytes(LIMITS.importBytes)}`);
  return readPicked(picked);
}
