import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { CardSurface } from '../../atoms/Common/CardSurface';
import { Skeleton } from '../../atoms/Common/Skeleton';

interface Props {
  children: ReactNode;
}

/** Long enough for the visible cards to read the cache and draw, and shorter than a first scroll. */
const MOUNT_DELAY_MS = 150;
const PLACEHOLDER_HEIGHT = 200;

/** Mounts cards that start off screen after the visible ones, and at a lower priority. */
export function BelowFold({ children }: Props): ReactNode {
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), MOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isMounted) return children;
  return (
    <CardSurface>
      <Skeleton label="Loading more cards" height={PLACEHOLDER_HEIGHT} />
    </CardSurface>
  );
}
