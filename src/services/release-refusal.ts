import { UserFacingError } from './user-facing-error';

const REFUSAL_MESSAGES = {
  invalidManifest: 'The release host did not send a valid release manifest. Try again later.',
  newerFormat: 'The latest release needs a newer version of Twindocket. Update the app.',
  olderFormat: 'The release host has no data for this version of Twindocket yet. Try again later.',
  tooLarge:
    'The latest release is over the limit of 1 GB, or 2 MB a file, so it was not downloaded. Update the app.',
  olderRelease:
    'The release host offered a release older than the one on this phone. Try again later.',
  truncated: 'The download was cut off before its end, so it was discarded. Try again.',
  hashMismatch:
    'The download does not match its published SHA-256 hash, so it was discarded. Try again later.',
  notARelease:
    'The download is not the Twindocket release that was announced, so it was discarded. Try again later.',
};

type RefusalReason = keyof typeof REFUSAL_MESSAGES;

// An error page that is sent with HTTP 200 gives one of these.
const TRANSIENT_REASONS: RefusalReason[] = ['invalidManifest', 'truncated', 'hashMismatch'];

/** A release that the app will not install. */
export class ReleaseRefusal extends UserFacingError {
  name = 'ReleaseRefusal';
  /** Whether the same request may succeed before another release is published. */
  readonly isTransient: boolean;

  constructor(reason: RefusalReason) {
    super(REFUSAL_MESSAGES[reason]);
    this.isTransient = TRANSIENT_REASONS.includes(reason);
  }
}
