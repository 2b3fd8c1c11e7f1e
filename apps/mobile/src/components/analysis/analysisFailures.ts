import { getErrorMessage } from '@/api/errorMessages';
import { ApiError } from '@/api/errors';

export interface AnalysisFailure {
  title: string;
  message: string;
}

export const OFFLINE_FAILURE: AnalysisFailure = {
  title: 'No connection',
  message: 'Your photo is kept. Save the meal by hand now and analyze it later.',
};

/** The failures that a retry with the same photo is likely to repeat. */
export const PHOTO_FAILURE_CODES = [
  'no_food',
  'model_refused',
  'photo_file_missing',
  'photo_invalid',
  'photo_too_large',
];

const FAILURES_BY_CODE: Record<string, AnalysisFailure> = {
  model_timeout: {
    title: 'That took too long',
    message: "The AI didn't answer in time. This didn't count toward your limit.",
  },
  model_unreachable: {
    title: "The AI isn't available",
    message: "We couldn't reach it just now. This didn't count toward your limit.",
  },
  model_refused: {
    title: 'The AI declined this photo',
    message: "It wouldn't give an estimate. This didn't count toward your limit.",
  },
  model_reply_malformed: {
    title: "That didn't add up",
    message: "We couldn't use the AI's answer. This didn't count toward your limit.",
  },
  no_food: {
    title: 'No food found',
    message: "Try a bright shot of the whole plate. This didn't count toward your limit.",
  },
};

export function getAnalysisFailure(error: Error): AnalysisFailure {
  const failure = error instanceof ApiError ? FAILURES_BY_CODE[error.code] : undefined;
  return failure ?? { title: "That didn't go through", message: getErrorMessage(error) };
}
