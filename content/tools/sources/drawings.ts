import { signSchema } from '@pista-b/core/bundle-schema';
import type { Bundle, Sign } from '@pista-b/core/course';
import Joi from 'joi';
import type { Pictures } from '../../drawing/svg';
import { SIGN_PREFIX } from '../draft';
import type { SourceFolder } from './folder';
import { SLUG } from './schemas';

const SIGNS_FILE = 'signs/index.ts';

const picturesSchema = Joi.object<Pictures>()
  .pattern(new RegExp(`^c\\d+-${SLUG}$`), Joi.string())
  .messages({ 'object.unknown': '{#label} must look like c6-some-name, with its own chapter' });

const drawnSignsSchema = Joi.array().items(
  signSchema.append<Sign & { svg: string }>({
    imageRef: Joi.forbidden(),
    svg: Joi.string().required(),
  }),
);

/** The signs, and the SVG of every picture and sign as it was drawn. */
export function readDrawings(folder: SourceFolder): Pick<Bundle, 'signs' | 'pictures'> {
  const pictures: Pictures = {};
  const addPicture = (ref: string, svg: string, file: string) => {
    pictures[ref] = svg;
    folder.notePlace('picture', ref, file);
  };

  for (const file of folder.list('pictures', /^pictures\/[^/]+\.ts$/)) {
    for (const [ref, svg] of Object.entries(
      folder.exported(file, 'pictures', picturesSchema) ?? {},
    )) {
      if (ref in pictures) folder.refuse(file, `picture ${ref} is also drawn in another file`);
      addPicture(ref, svg, file);
    }
  }

  const drawnSigns = folder.exported(SIGNS_FILE, 'signs', drawnSignsSchema) ?? [];
  const signs = drawnSigns.map(({ code, name, family, meaning, svg }) => {
    const imageRef = SIGN_PREFIX + code;
    addPicture(imageRef, svg, SIGNS_FILE);
    folder.notePlace('sign', code, SIGNS_FILE);
    return { code, name, family, meaning, imageRef };
  });
  return { signs, pictures };
}
