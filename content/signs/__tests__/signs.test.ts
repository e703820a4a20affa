import { Resvg } from '@resvg/resvg-js';
import { place, svg } from '../../drawing/svg';
import { signPart, signs } from '..';

/** The first and last rows and columns that a drawing paints. */
function painted(drawing) {
  const { pixels, width } = new Resvg(drawing, { font: { loadSystemFonts: false } }).render();
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let pixel = 0; pixel < pixels.length / 4; pixel++) {
    if (pixels[pixel * 4 + 3] === 0) continue;
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = y;
  }
  return box;
}

test.each(['code', 'name', 'meaning', 'svg'])('no two signs share a %s', (field) => {
  const values = signs.map((sign) => sign[field]);
  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
});

test('every sign is in the family that its code names', () => {
  const codes = {
    reglamentaria: /^R(PI|PO|R|O|A)-\d+[a-d]?$/,
    advertencia: /^P[GFIOE]-\d+[a-d]?$/,
    informativa: /^I[PDVEO]-\d+[a-d]?$/,
    transitoria: /^(PTF?|IT[DOP])-\d+[a-d]?$/,
  };
  const misfiled = signs.filter(({ code, family }) => !codes[family].test(code));
  expect(misfiled.map(({ code }) => code)).toEqual([]);
});

test('in a scene, every sign fills the size asked for around the origin and stays inside it', () => {
  const misfits = signs.filter(({ code }) => {
    const { left, top, right, bottom } = painted(
      svg(60, 60, place({ x: 30, y: 30 }, signPart(code, 40))),
    );
    const spills = Math.min(left, top) < 10 || Math.max(right, bottom) >= 50;
    return spills || Math.max(right - left, bottom - top) < 34;
  });
  expect(misfits.map(({ code }) => code)).toEqual([]);
});

test('a scene that asks for an unknown sign is told which code is wrong', () => {
  expect(() => signPart('RPI-99', 40)).toThrow('"RPI-99"');
});
