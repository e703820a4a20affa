import { plain } from './words';

/**
 * Prepares a search over `items`. An item matches when every typed word starts one of its words.
 * Those that match on the title alone come first.
 */
export function searchOver<T>(
  items: readonly T[],
  describe: (item: T) => { title: string; body: string },
): (query: string) => T[] {
  const entries = items.map((item) => {
    const { title, body } = describe(item);
    return { item, title: ` ${plain(title)}`, whole: ` ${plain(`${title} ${body}`)}` };
  });
  return (query) => {
    const words = plain(query).split(' ');
    const holds = (text: string) => words.every((word) => text.includes(` ${word}`));
    const found = entries.filter(({ whole }) => holds(whole));
    return [
      ...found.filter(({ title }) => holds(title)),
      ...found.filter(({ title }) => !holds(title)),
    ].map(({ item }) => item);
  };
}
