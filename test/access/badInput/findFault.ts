import { refusalReply } from '@league/contract';
import { isRefusal } from '../answers.ts';
import type { Outcome } from '../twoClubs.ts';
import type { BadRequest } from './badRequest.ts';

/** What was wrong with the server's handling of a bad request, if anything was. */
export function findFault(bad: BadRequest, outcome: Outcome): string | undefined {
  const fault = judge(bad, outcome);
  if (!fault) return undefined;
  const { method, path, body, headers } = bad.request;
  const sent = bad.kind === 'odd header' ? Object.entries(headers).at(-1) : Buffer.from(body);
  const exchange = [method, path, String(sent), `-> ${outcome.status}`, outcome.text];
  return `${bad.kind} ${fault}: ${exchange.map((part) => part.slice(0, 200)).join(' ')}`;
}

function judge({ demand, field }: BadRequest, { status, text, changed }: Outcome): string | null {
  if (status >= 500) return 'broke the server';
  if (demand === 'refused' && !isRefusal(status)) return 'was accepted';
  if (changed.length > 0 && (demand !== 'odd' || isRefusal(status)))
    return `changed ${changed.join(', ')}`;
  // An empty reply is Node's own, to what is not HTTP.
  if (status !== 400 || text === '') return null;

  const named = Object.keys(refusalReply.validateSync(JSON.parse(text)).error.fields);
  const wanted = (demand === 'refused' ? field : undefined) ?? '';
  return named.some((name) => name.startsWith(wanted)) ? null : 'did not have its field named';
}
