import { chartTitle } from '../drawing/charts';
import { palette } from '../drawing/palette';
import { badge, label, scene } from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';

const clockX = (hour: number) => 16 + hour * 12;
const tripX = (hours: number) => 48 + hours * 42;

const hourTick = (words: string, x: number, y: number) =>
  stroke(`M${x} ${y}v5`, palette.muted, 1.5) + label(words, x, y + 20, { bold: false });

const moon = path('M3-14a14 14 0 1 0 11 19a12 12 0 0 1-11-19z', { fill: palette.muted });

const sun =
  circle(0, 0, 9, { fill: palette.amber }) +
  [0, 45, 90, 135]
    .map((turn) => place({ turn }, stroke('M0-13v-4M0 13v4', palette.amber, 2.5)))
    .join('');

const sleepyHours = (from: number, to: number, icon: string) =>
  rect(clockX(from), 116, clockX(to) - clockX(from), 36, { fill: palette.violet }) +
  place({ x: clockX((from + to) / 2), y: 66 }, icon, label(`${from} a ${to}`, 0, 40, { size: 17 }));

const tripPlan = (name: string, y: number, minutes: number, stopsAt: number[]) =>
  place(
    { y },
    badge(name, 22, 0),
    stroke(`M${tripX(0)} 0H${tripX(6)}`, palette.asphalt, 8),
    ...stopsAt.map(
      (hours) =>
        circle(tripX(hours), 0, 8, { fill: palette.amber, stroke: palette.ink }) +
        label(`${minutes} min`, tripX(hours), -13),
    ),
  );

export const pictures: Pictures = {
  'c4-horas-de-sueno': scene(
    chartTitle('Las horas de más sueño'),
    rect(clockX(0), 116, clockX(24) - clockX(0), 36, { fill: palette.faint }),
    sleepyHours(3, 5, moon),
    sleepyHours(14, 16, sun),
    ...[0, 6, 12, 18, 24].map((hour) => hourTick(String(hour), clockX(hour), 153)),
  ),
  'c4-tres-planes': scene(
    chartTitle('Pausas según las horas al volante'),
    tripPlan('A', 64, 60, [3]),
    tripPlan('B', 106, 5, [1.5, 3, 4.5]),
    tripPlan('C', 148, 25, [2, 4]),
    ...[0, 1, 2, 3, 4, 5, 6].map((hours) => hourTick(`${hours} h`, tripX(hours), 166)),
  ),
};
