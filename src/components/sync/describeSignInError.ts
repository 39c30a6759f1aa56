import { ApiError } from '@/api/ApiError';
import { formatDuration } from '@/utils/formatNumber';
import { SECONDS_PER_MINUTE } from '@/utils/units';

export function describeSignInError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return 'Couldn’t save the sign-in on this device. Try again.';
  }
  switch (error.code) {
    case 'invalid_request':
      return 'That address can’t receive mail. Check it for typos.';
    case 'invalid_code':
      return 'That code isn’t right. Check the latest email and try again.';
    case 'expired_code':
      return 'That code has expired. Send a new one.';
    case 'rate_limited':
      return `Too many attempts. Try again ${describeDelay(error.details.retryAfterSeconds)}.`;
    case 'mail_unavailable':
      return 'The email couldn’t be sent. Try again in a moment.';
    case 'receipt_verification_unavailable':
      return 'Your purchase couldn’t be checked with the store. Try again later.';
    case 'no_response':
      return 'Can’t reach the server. Check your connection and try again.';
    default:
      return 'The server isn’t available. Try again in a moment.';
  }
}

function describeDelay(delaySeconds: number | undefined): string {
  return delaySeconds === undefined
    ? 'later'
    : `in ${formatDuration(Math.ceil(delaySeconds / SECONDS_PER_MINUTE))}`;
}
