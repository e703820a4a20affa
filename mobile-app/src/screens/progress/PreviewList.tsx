import type { ReactElement } from 'react';
import { Button, ListCard } from '../../components/ui';

const PREVIEW_COUNT = 3;

interface Props<Item> {
  items: readonly Item[];
  /** Must return a keyed element. */
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  showAllLabel: string;
  onShowAll: () => void;
}

/** The first `PREVIEW_COUNT` of `items`, with a button to the full list when there are more. */
export function PreviewList<Item>({
  items,
  renderItem,
  emptyState,
  showAllLabel,
  onShowAll,
}: Props<Item>) {
  return (
    <ListCard>
      {items.length === 0 ? emptyState : items.slice(0, PREVIEW_COUNT).map(renderItem)}
      {items.length > PREVIEW_COUNT && (
        <Button kind="quiet" label={showAllLabel} onPress={onShowAll} />
      )}
    </ListCard>
  );
}
