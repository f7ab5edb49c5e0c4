import type { ReactNode } from 'react';

import { useMove } from '@/hooks/counting/useMove';
import { MoveCounts } from '@/ui/screens/MoveCounts';

export default function MoveRoute(): ReactNode {
  const move = useMove();
  return move && <MoveCounts {...move} />;
}
