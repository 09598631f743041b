import { memo, type ReactNode } from 'react';

interface StaticContainerProps {
  shouldUpdate: boolean;
  children: ReactNode;
}

/** Keeps its previous `children` while `shouldUpdate` is false. */
export const StaticContainer = memo(
  function StaticContainer({ children }: StaticContainerProps): ReactNode {
    return children;
  },
  (_previousProps, { shouldUpdate }) => !shouldUpdate,
);
