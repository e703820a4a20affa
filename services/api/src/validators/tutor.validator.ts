import { TUTOR_MISTAKES_LIMIT, type TutorRequest } from '@pista-b/core/api';
import Joi from 'joi';

import { UUID } from '../uuid';
import { bodyReader } from './body.validator';

const mistake = Joi.object({
  questionId: Joi.string(),
  chosenIndex: Joi.number().integer().min(0),
});

export const readTutorRequest = bodyReader<TutorRequest>({
  requestId: Joi.string().lowercase().pattern(UUID).message('{{#label}} must be a UUID'),
  conceptId: Joi.string(),
  wrongAnswers: Joi.array().items(mistake.optional()).max(TUTOR_MISTAKES_LIMIT),
});
