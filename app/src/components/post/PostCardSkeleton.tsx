import type { ReactElement } from 'react';
import { SkeletonList } from '../ui/SkeletonList';

/** One loading post. A PagedList takes `skeleton="post"` instead. */
export function PostCardSkeleton(): ReactElement {
  return <SkeletonList shape="post" rowCount={1} />;
}
