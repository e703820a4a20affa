import type { Route } from '@pista-b/core/driving';

export const routes: Route[] = [];
