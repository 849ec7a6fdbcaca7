import { useState } from 'react';
import { Button, RowGroup, SectionHeader } from '../../../components';

const PAGE_SIZE = 30;

/** A titled card of rows for a sheet, whose content is not virtualised. Further rows render on request. */
export function ExpandableSection({ title, items, initialCount = PAGE_SIZE, renderItem }) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} detail={String(items.length)} />
      <RowGroup>{items.slice(0, visibleCount).map(renderItem)}</RowGroup>
      {items.length > visibleCount && (
        <Button
          isCompact
          variant="text"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
