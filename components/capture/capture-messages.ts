import type { IconName } from '../../design-system';
import type { ApiErrorCode } from '../../domain/api/errors';
import type { QueuedInput } from '../../domain/meals/meal';
import { isConnectionFailure, RequestError } from '../../services/http/request-error';

export interface StateMessage {
  /** Absent while work is in progress. */
  icon?: IconName;
  title: string;
  message?: string;
}

type InputKind = QueuedInput['kind'];

export const PROGRESS_MESSAGES: Record<InputKind, StateMessage> = {
  photo: { title: 'Looking for foods', message: 'This can take up to 20 seconds.' },
  text: { title: 'Finding the foods', message: 'You can check each one before saving.' },
  barcode: { title: 'Looking up the product', message: 'Checking its ingredients for FODMAPs.' },
  url: { title: 'Reading the recipe', message: 'You can check the ingredients next.' },
};

/** For an analysis that succeeded and found nothing. */
export const EMPTY_RESULT_MESSAGES: Record<InputKind, StateMessage> = {
  photo: {
    icon: 'image-search-outline',
    title: 'No food found',
    message: 'No food could be made out in this photo.',
  },
  text: { icon: 'text-search', title: 'No food found', message: 'Try naming each food and its amount.' },
  barcode: {
    icon: 'barcode-off',
    title: 'Product not found',
    message: 'No ingredient list is on record for this barcode.',
  },
  url: {
    icon: 'link-variant-off',
    title: 'No recipe found',
    message: 'No ingredient list was found on that page.',
  },
};

export const OFFLINE_MESSAGE: StateMessage = {
  icon: 'cloud-off-outline',
  title: 'Needs connection',
  message: 'This phone is offline.',
};

const FEATURE_NAMES: Record<InputKind, string> = {
  photo: 'Photo recognition',
  text: 'Reading descriptions',
  barcode: 'Product lookup',
  url: 'Recipe import',
};

const REJECTED_TITLES: Record<InputKind, string> = {
  photo: 'Could not use this photo',
  text: 'Could not use this description',
  barcode: 'Could not look up this barcode',
  url: 'Could not read this page',
};

const REJECTION_REASONS: Partial<Record<ApiErrorCode, string>> = {
  photo_too_large: 'The photo is too large to send.',
  photo_not_jpeg: 'The file could not be read as a photo.',
  text_too_long: 'The description is too long.',
  invalid_url: 'The link is not a web address.',
  address_not_allowed: 'The link does not lead to a public website.',
  page_unavailable: 'The site did not share the page. It may have moved or need a sign-in.',
  page_timeout: 'The site took too long to answer.',
  page_too_large: 'The page is too large to read.',
  too_many_redirects: 'The link keeps leading to other pages.',
};

function describeConnectionFailure({ kind }: RequestError): string {
  if (kind === 'network') return 'The service could not be reached.';
  return kind === 'timeout' ? 'The answer took too long.' : 'The service is not answering just now.';
}

export function describeFailure(error: Error, inputKind: InputKind): StateMessage {
  if (!(error instanceof RequestError)) {
    return {
      icon: 'alert-circle-outline',
      title: REJECTED_TITLES[inputKind],
      message: 'Something went wrong on this phone.',
    };
  }
  if (isConnectionFailure(error)) return { ...OFFLINE_MESSAGE, message: describeConnectionFailure(error) };
  if (error.kind === 'notConfigured') {
    return {
      icon: 'server-off',
      title: `${FEATURE_NAMES[inputKind]} is not set up`,
      message: 'It is not available in this version of Sixleaf.',
    };
  }
  if (error.code === 'recipe_not_found') return EMPTY_RESULT_MESSAGES.url;
  return {
    icon: 'alert-circle-outline',
    title: REJECTED_TITLES[inputKind],
    message: (error.code && REJECTION_REASONS[error.code]) ?? 'The service did not accept it.',
  };
}

/** True when the same input could succeed later, so that queuing it makes sense. */
export function canQueueAfter(error: Error): boolean {
  return isConnectionFailure(error) || (error instanceof RequestError && error.kind === 'notConfigured');
}

const QUEUE_EXPLANATIONS: Record<InputKind, string> = {
  photo: 'Saving for later keeps the photo on this phone until you finish the meal.',
  text: 'Save the meal now and finish it later from Today.',
  barcode: 'You can save the meal now and finish it later from Today.',
  url: 'You can save the meal now and finish it later from Today.',
};

export function addQueueExplanation(state: StateMessage, inputKind: InputKind): StateMessage {
  return { ...state, message: `${state.message} ${QUEUE_EXPLANATIONS[inputKind]}` };
}
