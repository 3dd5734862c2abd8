const REFUSAL_MESSAGES = {
  invalidManifest: 'The release host did not send a valid release manifest.',
  newerFormat: 'The latest release needs a newer version of Twindocket. Update the app.',
  tooLarge: 'The latest release is over the limit of 200 MB, so it was not downloaded.',
  olderRelease: 'The release host offered a release older than the one on this phone.',
  truncated: 'The download was cut off before its end, so it was discarded.',
  hashMismatch: 'The download does not match its published SHA-256 hash, so it was discarded.',
  notARelease:
    'The download is not the Twindocket release that was announced, so it was discarded.',
};

/** A release that the app will not install. The message is shown to the user as it is. */
export class ReleaseRefusal extends Error {
  constructor(reason: keyof typeof REFUSAL_MESSAGES) {
    super(REFUSAL_MESSAGES[reason]);
    this.name = 'ReleaseRefusal';
  }
}
