import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useReview } from '@/hooks/review/useReview';
import { Review } from '@/ui/screens/Review';

const openRecord = (id: string): void => router.navigate(`/record/${id}`);

export default function ReviewRoute(): ReactNode {
  return (
    <Review {...useReview()} onOpen={openRecord} onStart={() => router.navigate('/location')} />
  );
}
