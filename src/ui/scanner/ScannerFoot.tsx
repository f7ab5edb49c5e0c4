import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Progress } from '@/core/counting/progress';
import type { ZoomStep } from '@/core/storage/settings';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { Pinned } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { layout, space } from '@/ui/theme';

import { BareArea } from './BareArea';
import { RoundButton } from './RoundButton';
import { SavedToast } from './SavedToast';

export interface Lens {
  torch: boolean;
  zoom: ZoomStep;
  onTorch(on: boolean): void;
  onZoom(): void;
}

interface ScannerFootProps {
  /** Null while there is no picture. */
  lens: Lens | null;
  progress: Watchable<Progress>;
  onTypeBarcode(): void;
  onMiss(): void;
}

const words = strings.scanner;

/** The keypad will lie here, so nothing in it changes a count or the location. */
export function ScannerFoot({ lens, progress, ...props }: ScannerFootProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <BareArea
      testID="scanner-foot"
      onMiss={props.onMiss}
      style={[styles.foot, { paddingBottom: bottom + space.md }]}
    >
      <Pinned>
        <SavedToast progress={progress} />
        <View style={styles.controls}>
          {lens && (
            <RoundButton
              name={words.torch}
              icon="torch"
              on={lens.torch}
              lit={lens.torch}
              large
              onPress={() => lens.onTorch(!lens.torch)}
            />
          )}
          <Button
            title={strings.action.typeBarcode}
            icon="keyboard"
            tall
            onPress={props.onTypeBarcode}
            style={layout.fill}
          />
          {lens && (
            <RoundButton
              name={words.zoom[lens.zoom]}
              icon="zoom"
              mark={words.zoomMark[lens.zoom]}
              lit={lens.zoom > 0}
              large
              onPress={lens.onZoom}
            />
          )}
        </View>
      </Pinned>
    </BareArea>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: space.lg, gap: space.md },
  controls: { ...layout.row, gap: space.md },
});
