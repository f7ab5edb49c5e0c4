import { StatusBar } from 'expo-status-bar';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scanFrame, type Size } from '@/core/labelPicker/placement';
import type { Location } from '@/core/records/location';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { CameraButton, CameraCaption } from '@/ui/components/CameraControls';
import { CameraNotice, type CameraAccess } from '@/ui/components/CameraNotice';
import { CameraToggles, type Toggles } from '@/ui/components/CameraToggles';
import type { FieldBinding } from '@/ui/components/Field';
import { Guidance, type GuidanceSources } from '@/ui/components/Guidance';
import { KeyCatcher } from '@/ui/components/KeyCatcher';
import { LastSaveLine } from '@/ui/components/LastSaveLine';
import { SavedToast } from '@/ui/components/SavedToast';
import { ScanFrame } from '@/ui/components/ScanFrame';
import { layout, overCamera, space, target } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

export interface ScannerProps extends GuidanceSources, ComponentProps<typeof LastSaveLine> {
  access: CameraAccess;
  /** The camera's picture, which fills the screen. */
  feed: ReactNode;
  hardware: FieldBinding;
  location: Location;
  toggles: Toggles;
  onResize(size: Size): void;
  onTypeBarcode(): void;
  onChangeLocation(): void;
  onRecent(): void;
  onClose(): void;
}

export function Scanner(props: ScannerProps): ReactNode {
  const { access, progress } = props;
  const { state } = access;
  const { top, bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>();
  const frame = scanFrame(size ?? window);
  const running = state === 'running';

  return (
    <View
      testID="scanner"
      onLayout={({ nativeEvent }) =>
        [setSize, props.onResize].forEach((tell) => tell(nativeEvent.layout))
      }
      style={styles.screen}
    >
      <StatusBar style="light" />
      {running && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {props.feed}
          <ScanFrame box={frame} />
        </View>
      )}
      <View
        role="heading"
        aria-level={1}
        aria-label={strings.scanner.title}
        style={styles.heading}
      />
      <KeyCatcher field={props.hardware} />

      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        <View
          style={[styles.above, { paddingTop: top + space.md }, running && { minHeight: frame.y }]}
        >
          <View style={styles.bar}>
            <CameraButton name={strings.scanner.close} icon="close" onPress={props.onClose} />
            <View style={layout.fill} />
            <CameraToggles {...props.toggles} hasCamera={running} />
          </View>
          <SavedToast progress={progress} />
          <Guidance
            notice={props.notice}
            hint={props.hint}
            partialCode={props.partialCode}
            onOpenLabel={props.onOpenLabel}
            aiming={running}
          />
        </View>
        <View style={[layout.grow, running && { minHeight: frame.height / 2 }]}>
          {!running && state !== 'checking' && <CameraNotice {...access} state={state} />}
        </View>
        <View style={styles.below}>
          <LastSaveLine
            progress={progress}
            onUndo={props.onUndo}
            onCountAgain={props.onCountAgain}
          />
          <View style={[layout.wrap, styles.spread]}>
            <CameraButton
              name={strings.scanner.changeFrom(props.location)}
              icon="place"
              text={strings.place(props.location)}
              onPress={props.onChangeLocation}
            />
            <CameraButton
              name={strings.recent.title}
              icon="recent"
              text={strings.recent.title}
              onPress={props.onRecent}
            />
          </View>
        </View>
      </ScrollView>

      <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
        <Button
          title={strings.action.typeBarcode}
          icon="keyboard"
          onPress={props.onTypeBarcode}
          style={styles.type}
        />
        {/* Done is here when the sheet is up, so nothing here takes even a slow second tap. */}
        <View style={layout.fill}>
          <Tally progress={progress} />
        </View>
      </View>
    </View>
  );
}

function Tally({ progress }: Pick<ScannerProps, 'progress'>): ReactNode {
  const { tally } = useWatchable(progress);
  return tally && <CameraCaption text={strings.scanner.tally(tally)} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: overCamera.ground },
  heading: { position: 'absolute' },
  content: { flexGrow: 1, paddingHorizontal: space.md },
  above: { gap: space.sm, paddingBottom: space.sm },
  bar: { ...layout.row, marginBottom: 'auto' },
  below: { gap: space.sm, paddingTop: space.xs },
  spread: { justifyContent: 'space-between' },
  footer: { ...layout.row, paddingHorizontal: space.md, paddingTop: space.sm },
  type: { width: '49%', minHeight: target.key, paddingHorizontal: space.xs },
});
