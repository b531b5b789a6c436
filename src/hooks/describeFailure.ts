import { NewerVersionError } from '../storage/NewerVersionError';
import { getErrorMessage } from '../utils/getErrorMessage';

/** The cause of a failed command and the next step, in the user's words. */
export function describeFailure(error: unknown): string {
  if (error instanceof NewerVersionError)
    return 'This was saved by a newer version of Inlay. Update the app to change it.';
  if (/ENOSPC|no space left/i.test(getErrorMessage(error)))
    return 'Your phone is out of space. Free some up, then try again.';
  return 'That didn’t work. Please try again.';
}
