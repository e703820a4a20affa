import type { Sign } from '@pista-b/core/course';

/** A sign as a catalogue file lists it. */
export interface Entry extends Pick<Sign, 'code' | 'name' | 'meaning'> {
  /** Its drawing, centred on the origin. */
  face: string;
}
