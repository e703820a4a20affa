import type { Receipt } from '@pista-b/core/api';
import Joi from 'joi';

import { bodyReader } from './body.validator';

/** Google Play's token goes into a URL and a database index. Apple's holds whole certificates. */
const PLAY_TOKEN_MAX_CHARACTERS = 2000;

export const readReceipt = bodyReader<Receipt>({
  platform: Joi.valid('ios', 'android'),
  productId: Joi.string(),
  purchaseToken: Joi.string()
    .pattern(/^[!-~]+$/)
    .message('{{#label}} must be printable ASCII with no spaces')
    .when('platform', { is: 'android', then: Joi.string().max(PLAY_TOKEN_MAX_CHARACTERS) }),
});

export const readAppleNotification = bodyReader<{ signedPayload: string }>({
  signedPayload: Joi.string(),
});
