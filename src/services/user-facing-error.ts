/** `message` is shown to the user as it is, so it names the cause and what to do. */
export class UserFacingError extends Error {
  name = 'UserFacingError';
}
