import { chartTitle } from '../drawing/charts';
import { plotsToCompare } from '../drawing/plots';
import { scene } from '../drawing/scene';
import type { Pictures } from '../drawing/svg';

const PRESSURE = {
  growing: 'M0 0L80-76',
  held: 'M0 0L7-76H80',
  easing: 'M0 0L7-76L80-26',
};

const title = chartTitle('Fuerza sobre el pedal');

export const pictures: Pictures = {
  'c9-fuerza-pedal': scene(
    title,
    plotsToCompare({ 'Con ABS': PRESSURE.held, 'Sin ABS': PRESSURE.easing }, 'Tiempo'),
  ),
  'c9-tres-frenadas': scene(
    title,
    plotsToCompare({ A: PRESSURE.growing, B: PRESSURE.held, C: PRESSURE.easing }, 'Tiempo'),
  ),
};
