import { ApiError } from './errors';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: "We can't reach Bellyleaf. Check your connection and try again.",
  request_timeout: 'That took too long. Check your connection and try again.',
  unexpected_response: "Bellyleaf isn't available right now. Please try again soon.",

  forbidden: "Your account can't do that.",
  not_found: "That's no longer available.",
  quota_exceeded: "You've reached today's limit. It resets at midnight.",
  rate_limited: "That's a lot at once. Please wait a little and try again.",
  request_too_large: "That's too large to send.",
  validation_error: "Some details don't look right. Please check them and try again.",

  apple_token_invalid: "We couldn't confirm your Apple sign-in. Try again or use your email.",
  apple_unavailable: "Apple sign-in isn't available right now. Please use your email.",
  code_expired: 'That code has expired. Request a new one.',
  code_invalid: "That code isn't right. Check it and try again.",
  email_delivery_failed: "We couldn't send the email. Check the address and try again.",
  handle_mismatch: "That isn't your current handle. Check it and try again.",
  handle_taken: 'That handle is taken. Try another one.',
  setup_required: 'Finish setting up your profile first.',
  unauthenticated: 'Please sign in again.',

  photo_file_missing: 'That photo is no longer on this phone. Please choose another.',
  photo_invalid: "We couldn't read that photo. Please choose another.",
  photo_not_found: "We couldn't find that photo. Please add it again.",
  photo_too_large: 'That photo is too large. Please choose another.',

  purchase_in_use: 'This subscription belongs to another Bellyleaf account. Sign in to that one.',
  store_data_invalid: "We couldn't confirm that purchase with the store.",
  store_not_configured: "We can't confirm purchases right now. Please try again later.",
  store_unreachable: "We can't reach the store right now. Please try again soon.",

  model_refused: "The AI couldn't help with this one.",
  model_reply_malformed: "The AI's answer didn't make sense. Please try again.",
  model_timeout: 'The AI took too long to answer. Please try again.',
  model_unreachable: "The AI isn't available right now. Please try again soon.",
};

export function getErrorCodeMessage(errorCode: string): string {
  return MESSAGES_BY_CODE[errorCode] ?? DEFAULT_MESSAGE;
}

/** Returns the text that users see for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getErrorCodeMessage(error.code) : DEFAULT_MESSAGE;
}
