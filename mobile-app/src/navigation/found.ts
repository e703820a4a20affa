/** For what a route's params name. They come from the course in use, so a miss is a bug. */
export function found<Part>(part: Part | undefined): Part {
  if (part === undefined) throw new Error('The route names something that does not exist.');
  return part;
}
