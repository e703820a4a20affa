import { MAX_ROUTE_SCORE, PENALTIES, ROUTE_PASS_SCORE } from '@pista-b/core/driving';

export const SCORING_RULE = `Cada ruta parte con ${MAX_ROUTE_SCORE} puntos. Una falta menor resta ${PENALTIES.minor} y una seria, ${PENALTIES.serious}. Se aprueba con ${ROUTE_PASS_SCORE} o más y ninguna falta seria.`;
