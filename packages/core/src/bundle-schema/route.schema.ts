import Joi from 'joi';
import type { Route } from '../driving';

export const routeSchema = Joi.object<Route>({
  id: Joi.number().integer().min(1).required(),
  title: Joi.string().required(),
  mapJson: Joi.object().required(),
  rules: Joi.object().required(),
  checkpointQuestionIds: Joi.array().items(Joi.string()).required(),
});
