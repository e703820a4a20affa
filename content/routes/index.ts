import { assembleRoute } from './assemble';
import { basicRoutes } from './basics';
import { junctionRoutes } from './junctions';
import { specialRoadRoutes } from './special-roads';
import { vulnerableUserRoutes } from './vulnerable-users';

export const routes = [
  ...basicRoutes,
  ...junctionRoutes,
  ...vulnerableUserRoutes,
  ...specialRoadRoutes,
]
  .sort((first, second) => first.id - second.id)
  .map(assembleRoute);
