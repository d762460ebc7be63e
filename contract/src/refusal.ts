import { mixed, object, string } from 'yup';

export const REFUSAL_STATUSES = {
  invalid: 400,
  signedOut: 401,
  clubInactive: 402,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  tooManyTries: 429,
  serverFault: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUSES;

/** Messages by the path of the field that they are about, such as `games[0].a`. */
export type FieldFaults = Record<string, string>;

export const refusalReply = object({
  error: object({
    code: string()
      .oneOf(Object.keys(REFUSAL_STATUSES) as RefusalCode[])
      .required(),
    message: string().required(),
    fields: mixed<FieldFaults>().required(),
  }).required(),
}).required();

/** The server's "no", in words for a person. Commands throw it, and the client throws it again. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;
  readonly fields: FieldFaults;

  constructor(code: RefusalCode, message: string, fields: FieldFaults = {}) {
    super(message);
    this.code = code;
    this.fields = fields;
  }

  static ofField(field: string, message: string): Refusal {
    return new Refusal('invalid', message, { [field]: message });
  }

  /** The same for what does not exist and for what is another club's. */
  static notFound(this: void): Refusal {
    return new Refusal('notFound', "This doesn't exist any more, or isn't in your club");
  }
}

/** No answer came from our server. A write may or may not have happened. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';
  readonly code = 'unreachable';

  constructor(cause?: unknown) {
    super("Can't reach the server", { cause });
  }
}
