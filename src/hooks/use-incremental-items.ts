import { startTransition, useEffect, useState } from 'react';

/** Returns `batchSize` more of `items` on each frame, so a long label never blocks a tap. */
export function useIncrementalItems<Item>(
  items: Item[],
  batchSize: number,
  initialCount = batchSize,
  isPaused = false,
): Item[] {
  const [itemCount, setItemCount] = useState(initialCount);
  useEffect(() => {
    if (isPaused || itemCount >= items.length) return;
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setItemCount(itemCount + batchSize)),
    );
    return () => cancelAnimationFrame(frameId);
  }, [itemCount, items.length, batchSize, isPaused]);
  return items.slice(0, itemCount);
}
