import type { Box } from '@/core/labelPicker/placement';
import type { ScanEvent } from '@/core/scan';
import type { ZoomStep } from '@/core/storage/settings';

export interface CameraFeedProps {
  torch: boolean;
  zoom: ZoomStep;
  /** `bounds` are in the points of the view. */
  onRead(event: ScanEvent, bounds: Box | undefined): void;
  onReady(): void;
  onFailure(): void;
}
