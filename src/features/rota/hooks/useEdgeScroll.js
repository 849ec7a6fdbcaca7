import { clamp, scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { getEdgeScrollVelocity } from '../lib/gridLayout';

/** Scrolls the list on each frame in which the `pointer` of a drag from `origin` is near its top or bottom. */
export function useEdgeScroll({ listRef, layout, origin, pointer }) {
  // Scroll events arrive a frame late, so the offset is accumulated here.
  const targetOffset = useSharedValue(origin.scrollOffset);
  // The drag can start with the list scrolled beyond its last row, to the footer.
  const maxOffset = Math.max(layout.maxScrollOffset, origin.scrollOffset);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const distance = getEdgeScrollVelocity(layout, origin.y, pointer.get().y) * (timeSincePreviousFrame ?? 0);
    if (distance === 0) return;
    targetOffset.set(clamp(targetOffset.get() + distance, 0, maxOffset));
    scrollTo(listRef, 0, targetOffset.get(), false);
  });
}
