import { signPart } from '../signs';
import { SIGN_SIZE } from '../signs/shapes';
import { gallery, type Exhibit } from './gallery';
import { place } from './svg';

const SIZE = 72;

export const codedSign = (code: string, words: string): Exhibit => [signPart(code, SIZE), words];

/** A figure of up to six signs, from their captions by code. */
export const signGallery = (captions: Record<string, string>) =>
  gallery(...Object.entries(captions).map(([code, words]) => codedSign(code, words)));

/** A sign that has no code in the catalogue, at the size of those that do. */
export const uncodedSign = (face: string, words: string): Exhibit => [
  place({ scale: SIZE / SIGN_SIZE }, face),
  words,
];
