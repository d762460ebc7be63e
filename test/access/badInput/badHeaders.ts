import type { BadRequest, Demand, Original } from './badRequest.ts';

const ODD_HEADERS: Record<string, string[]> = {
  Accept: ['text/html', ';;q=x'],
  'Accept-Encoding': ['*;q=0'],
  'Content-Encoding': ['gzip'],
  'Content-Type': ['', 'multipart/form-data', 'application/json; charset=utf-16', '/;="'],
  Cookie: ['=;%zz'],
  Host: ['[', 'a b@:x'],
  'If-None-Match': ['*'],
  Origin: ['null', '\xff://'],
  Range: ['bytes=9-1'],
  'Stripe-Signature': ['t=,v1=', 't=1e99,v1=\xff'],
  'User-Agent': ['\xff'.repeat(4000)],
  'X-Forwarded-For': [',', '::', '1::2::3', '1:2:3:4:5:6:7::%a:b:c', '9'.repeat(4000)],
  'X-Forwarded-Host': ['['],
};

const BAD_SESSIONS = [
  '',
  'Bearer',
  'Bearer null',
  'Basic Og==',
  '\xff',
  `Bearer ${'x'.repeat(8000)}`,
];

export function badHeaders({ call, toRequest }: Original, needsSession: boolean): BadRequest[] {
  const valid = toRequest(call);
  const setting = (kind: string, demand: Demand, name: string, values: string[]): BadRequest[] =>
    values.map((value) => ({
      kind,
      demand,
      request: { ...valid, headers: { ...valid.headers, [name]: value } },
    }));

  return [
    ...setting('bad session', needsSession ? 'refused' : 'odd', 'Authorization', BAD_SESSIONS),
    ...Object.entries(ODD_HEADERS).flatMap((header) => setting('odd header', 'odd', ...header)),
  ];
}
