import { faultsOf, pictureUses, type Fault } from '@pista-b/core/bundle-schema';
import type { Bundle } from '@pista-b/core/course';

/** What the SVG decoders of both phone platforms draw alike. */
const PLAIN_ELEMENTS = new Set(
  'svg g path rect circle ellipse line polygon polyline text'.split(' '),
);

const otherElements = (svg: string) =>
  [...new Set(svg.match(/(?<=<)\w+/g))].filter((element) => !PLAIN_ELEMENTS.has(element));

export function pictureFaults(bundle: Bundle): Fault[] {
  const used = new Set(pictureUses(bundle).map(({ imageRef }) => imageRef));
  const pictures = Object.entries(bundle.pictures).map(([id, svg]) => ({ id, svg }));
  return faultsOf('picture', pictures, ({ id, svg }) => [
    !used.has(id) && 'is shown by no question or page',
    !/^<svg [^>]*viewBox=/.test(svg) && 'must be an <svg> with a viewBox',
    /NaN|Infinity|undefined/.test(svg) && 'holds NaN, Infinity or undefined',
    ...otherElements(svg).map((element) => `uses <${element}>, which is not a plain shape or text`),
  ]);
}
