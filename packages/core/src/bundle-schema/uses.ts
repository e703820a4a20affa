import type { Bundle } from '../course';
import { pageId, type RecordName } from './faults';

const MARKDOWN_IMAGE = /!\[[^\]]*\]\(([^)\s]*)/g;

export function markdownTexts(bundle: Bundle): (RecordName & { text: string })[] {
  return [
    ...bundle.chapters.map(({ id, summary }) => ({ kind: 'chapter' as const, id, text: summary })),
    ...bundle.pages.map((page) => ({ kind: 'page' as const, id: pageId(page), text: page.body })),
    ...bundle.guide.map(({ id, body }) => ({ kind: 'guide' as const, id, text: body })),
  ];
}

/** Every place where a record shows a picture. */
export function pictureUses(bundle: Bundle): (RecordName & { imageRef: string })[] {
  return [
    ...bundle.questions.flatMap(({ id, imageRef }) =>
      imageRef === undefined ? [] : [{ kind: 'question' as const, id, imageRef }],
    ),
    ...bundle.signs.map(({ code, imageRef }) => ({ kind: 'sign' as const, id: code, imageRef })),
    ...bundle.routes.flatMap(({ id, mapJson, rules }) =>
      [...mapJson.signs, ...rules.instructions].flatMap(({ imageRef }) =>
        imageRef === undefined ? [] : [{ kind: 'route' as const, id, imageRef }],
      ),
    ),
    ...markdownTexts(bundle).flatMap(({ kind, id, text }) =>
      Array.from(text.matchAll(MARKDOWN_IMAGE), ([, imageRef = '']) => ({ kind, id, imageRef })),
    ),
  ];
}
