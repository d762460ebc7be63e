interface Frame {
  filename?: string;
  abs_path?: string;
}

/** The parts of a Sentry event that can hold what a person typed. */
interface CrashReport {
  message?: string;
  contexts?: { device?: object };
  user?: { id?: string | number };
  exception?: { values?: { value?: string; stacktrace?: { frames?: Frame[] } }[] };
}

const HIDDEN = '[hidden]';

const NAME_IN_CODE = /\b(constraint|column|relation|table|reading|property) ["']([\w.$]+)["']/gi;
const QUOTED = /(^|\W)["'`](?:[^]*["'`]|[^]*)/;
const ROW_VALUES = /(=|contains )\([^]*/;
const MAIL_SERVER_REPLY = /((?:^|[:=] ?)[45]\d\d)[ -][^]*/;
const ADDRESS = /@|%40|:\/\/|\?\w|^\/|\d\.\d+\.\d+\.\d|:[\da-f]*:[\da-f]/i;
const PHONE_NUMBER = /\+?\d[\d ()-]{6,}\d/g;

/** What the app and the server let out: the fault, where it happened, and the user's id. */
export function withoutContactData<Report extends CrashReport>(report: Report): Report {
  return {
    ...report,
    request: undefined,
    breadcrumbs: undefined,
    extra: undefined,
    logentry: undefined,
    transaction: undefined,
    user: report.user?.id ? { id: report.user.id } : undefined,
    // A phone is usually named after its owner.
    contexts: { ...report.contexts, device: { ...report.contexts?.device, name: undefined } },
    message: report.message && hideValues(report.message),
    exception: report.exception && {
      values: report.exception.values?.map(({ value, stacktrace, ...fault }) => ({
        ...fault,
        value: value && hideValues(value),
        stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isInScript) },
      })),
    },
  };
}

/** PostgreSQL, mail servers and parsers all repeat what they were given in their errors. */
export function hideValues(message: string): string {
  return message
    .replace(NAME_IN_CODE, '$1 $2')
    .replace(ROW_VALUES, `$1${HIDDEN}`)
    .replace(/\S+/g, (word) => (ADDRESS.test(word) ? word.replace(/[^"'`]+/g, HIDDEN) : word))
    .replace(QUOTED, `$1${HIDDEN}`)
    .replace(MAIL_SERVER_REPLY, `$1 ${HIDDEN}`)
    .replace(PHONE_NUMBER, HIDDEN);
}

/** A browser blames the page for a fault with no stack, and a page's address can hold anything. */
function isInScript({ filename = '', abs_path: path = filename }: Frame): boolean {
  return !path.includes('://') || /^[^?#]*\.([cm]?js|ts|(js)?bundle)$/.test(path);
}
