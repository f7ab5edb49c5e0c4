import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scanFrame, type Size } from '@/core/labelPicker/placement';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { CameraButton } from '@/ui/components/CameraControls';
import { CameraNotice, type CameraAccess } from '@/ui/components/CameraNotice';
import { CameraToggles, type Toggles } from '@/ui/components/CameraToggles';
import { Guidance, type GuidanceProps } from '@/ui/components/Guidance';
import { LastSaveLine, type CountActions } from '@/ui/components/LastSaveLine';
import { ScanFrame } from '@/ui/components/ScanFrame';
import { ScannerFoot, type ScannerFootProps } from '@/ui/components/ScannerFoot';
import { StatusBarLook } from '@/ui/components/StatusBarLook';
import { layout, overCamera, space, target } from '@/ui/theme';

export interface ScannerProps extends Omit<GuidanceProps & ScannerFootProps, 'actions'> {
  access: CameraAccess;
  /** The camera's picture, which fills the screen. */
  feed: ReactNode;
  /** A hardware scanner has been used, so a camera that is off is no obstacle. */
  hasScanner: boolean;
  toggles: Toggles;
  actions: (GuidanceProps & ScannerFootProps)['actions'] & CountActions & { openRecent(): void };
  onResize(size: Size): void;
  onClose(): void;
}

/** Whatever can change a count lies above the frame, where no key of the keypad will be. */
export function Scanner(props: ScannerProps): ReactNode {
  const { access, progress, caption, location, actions, hasScanner } = props;
  const { state } = access;
  const { top } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>();
  const frame = scanFrame(size ?? window);
  const running = state === 'running';
  const obstacle = !running && state !== 'checking' && (
    <CameraNotice {...access} state={state} brief={hasScanner} />
  );

  return (
    <View
      testID="scanner"
      onLayout={({ nativeEvent }) =>
        [setSize, props.onResize].forEach((tell) => tell(nativeEvent.layout))
      }
      style={styles.screen}
    >
      <StatusBarLook style="light" />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {props.feed}
        {running && <ScanFrame box={frame} />}
      </View>
      <View
        role="heading"
        aria-level={1}
        aria-label={strings.scanner.title}
        style={styles.heading}
      />

      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        <View
          style={[styles.above, { paddingTop: top + space.sm }, running && { minHeight: frame.y }]}
        >
          <View style={styles.bar}>
            <CameraButton name={strings.scanner.close} icon="close" onPress={props.onClose} />
            <View style={layout.fill} />
            <CameraToggles {...props.toggles} hasCamera={running} />
            <CameraButton name={strings.recent.title} icon="recent" onPress={actions.openRecent} />
          </View>
          {hasScanner && obstacle}
          <LastSaveLine progress={progress} location={location} actions={actions} />
          <View style={[layout.centred, running && styles.guidance]}>
            <Guidance hint={props.hint} caption={caption} actions={actions} aiming={running} />
          </View>
        </View>
        {!hasScanner && obstacle}
        {hasScanner && obstacle && (
          <AppText aria-hidden size="figure" maxFontSizeMultiplier={1} style={styles.place}>
            {strings.place(location)}
          </AppText>
        )}
      </ScrollView>
      <ScannerFoot location={location} caption={caption} progress={progress} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: overCamera.ground },
  heading: { position: 'absolute' },
  content: { flexGrow: 1, paddingHorizontal: space.md },
  above: { gap: space.xs + 2, paddingBottom: space.xs },
  bar: { ...layout.row, gap: space.sm - 2, marginBottom: 'auto' },
  // As tall as a button, so that the card above it keeps still.
  guidance: { minHeight: target.control, justifyContent: 'center' },
  place: { marginVertical: 'auto', textAlign: 'center', color: overCamera.ink },
});
