import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Caption } from '@/core/counting/notice';
import type { AimHint } from '@/core/labelPicker';
import { scanFrame, type Size } from '@/core/labelPicker/placement';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { Pinned } from '@/ui/components/AppText';
import { BareArea } from '@/ui/scanner/BareArea';
import { CameraNotice, type CameraAccess } from '@/ui/scanner/CameraNotice';
import { Guidance, type GuidanceActions } from '@/ui/scanner/Guidance';
import { LastCountCard, type CountActions } from '@/ui/scanner/LastCountCard';
import { ScanFrame } from '@/ui/scanner/ScanFrame';
import { ScannerBar, type ScannerBarProps } from '@/ui/scanner/ScannerBar';
import { ScannerFoot, type Lens } from '@/ui/scanner/ScannerFoot';
import { layout, LookContext, looks, space, target, useLook } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

export interface ScannerProps extends Omit<ScannerBarProps, 'onLocation'> {
  access: CameraAccess;
  /** The camera's picture, which fills the screen. */
  feed: ReactNode;
  lens: Lens;
  caption: Watchable<Caption>;
  hint: Watchable<AimHint | null>;
  actions: CountActions &
    GuidanceActions & { openTyping(): void; openLocation(): void; warnNoItem(): void };
  onResize(size: Size): void;
}

/** Whatever can change a count or the location lies above the frame, where no key will be. */
export function Scanner(props: ScannerProps): ReactNode {
  const { access, progress, location, actions } = props;
  const { top } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>();
  const frame = scanFrame(size ?? window);
  const hasPicture = access.state === 'running';
  const systemLook = useLook();
  const look = hasPicture ? looks.camera : systemLook;
  const isFirstCount = useWatchable(progress, ({ last }) => last === null);

  return (
    <LookContext value={look}>
      <View
        testID="scanner"
        onLayout={({ nativeEvent }) => {
          setSize(nativeEvent.layout);
          props.onResize(nativeEvent.layout);
        }}
        style={[layout.fill, look.ground.page]}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {props.feed}
          {hasPicture && <ScanFrame box={frame} />}
        </View>

        <View
          testID="scanner-top"
          style={[styles.top, { paddingTop: top }, hasPicture && { minHeight: frame.y }]}
        >
          <View
            accessible
            role="heading"
            aria-level={1}
            aria-label={strings.scanner.title}
            style={styles.heading}
          />
          <Pinned>
            <ScannerBar {...props} onLocation={actions.openLocation} />
            <LastCountCard progress={progress} location={location} actions={actions} />
            <View style={styles.guidance}>
              <Guidance
                caption={props.caption}
                hint={props.hint}
                teachesAim={hasPicture && isFirstCount}
                actions={actions}
              />
            </View>
          </Pinned>
        </View>

        <ScrollView
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          contentContainerStyle={layout.grow}
        >
          <BareArea onMiss={actions.warnNoItem} style={layout.grow}>
            <CameraNotice {...access} />
          </BareArea>
        </ScrollView>

        <ScannerFoot
          lens={hasPicture ? props.lens : null}
          progress={progress}
          onTypeBarcode={actions.openTyping}
          onMiss={actions.warnNoItem}
        />
      </View>
    </LookContext>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  // Part of the gap above the controls. It names the screen for a screen reader.
  heading: { height: space.sm, marginBottom: -space.sm },
  // As tall as a button even when empty, so that what is under it keeps still.
  guidance: { flexGrow: 1, justifyContent: 'flex-end', minHeight: target.control },
});
