import type { Sign } from '@pista-b/core/course';

export type DrawnSign = Omit<Sign, 'imageRef'> & { svg: string };

export const signs: DrawnSign[] = [];
