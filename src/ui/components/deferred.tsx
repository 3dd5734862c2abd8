import type { ReactNode } from 'react';

import { useIncrementalItems } from '@/hooks/use-incremental-items';

/** Mounts `children` after the screen's first frame. For content that starts below the visible area. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [mountedChildren] = useIncrementalItems([children], 1, 0);
  return mountedChildren;
}
