import type { Route } from '../driving';

export interface Chapter {
  id: number;
  title: string;
  /** Markdown. */
  summary: string;
  /** How many reading pages it has. */
  pages: number;
  free: boolean;
}

export interface Topic {
  id: string;
  chapterId: number;
  title: string;
  /** Its first reading page. */
  page: number;
}

export interface Concept {
  id: string;
  topicId: string;
  title: string;
  rule: string;
  /** "p. 96" or "pp. 23-24" of CONASET's book, or "Ley de Tránsito, art. 162". */
  source: string;
  /** Whether an exam may weigh it double: alcohol, speed, helmets, belts, child restraints. */
  doublePoint: boolean;
}

export interface Question {
  id: string;
  conceptId: string;
  /** Unique within its concept, retired questions included. */
  variation: number;
  text: string;
  imageRef?: string;
  /** Describes the picture without giving the answer away. */
  imageAlt?: string;
  options: string[];
  correctIndex: number;
  /** Why each wrong option is wrong; null for the right one. */
  optionNotes: (string | null)[];
  explanation: string;
  /** A page number within the concept's chapter. */
  reviewPage: number;
  /** Kept so that history can show it, and never drawn. */
  retired?: boolean;
}

export interface Page {
  chapterId: number;
  /** Counted from 1 within its chapter. */
  number: number;
  topicId: string;
  title: string;
  /** Markdown; an image's address is an `imageRef`. */
  body: string;
}

export const SIGN_FAMILIES = [
  'reglamentaria',
  'advertencia',
  'informativa',
  'transitoria',
] as const;
export type SignFamily = (typeof SIGN_FAMILIES)[number];

export interface Sign {
  code: string;
  name: string;
  family: SignFamily;
  meaning: string;
  imageRef: string;
}

/** A section of "Conducir en Chile". */
export interface GuideSection {
  id: string;
  title: string;
  /** Markdown. */
  body: string;
}

/** The whole course, as the content builder writes it. Lists are in course order. */
export interface Bundle {
  version: number;
  chapters: Chapter[];
  topics: Topic[];
  concepts: Concept[];
  questions: Question[];
  pages: Page[];
  signs: Sign[];
  routes: Route[];
  guide: GuideSection[];
  /** SVG text by `imageRef`. */
  pictures: Record<string, string>;
}
