import type { BarcodeScanningResult } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BARCODE_LENGTH } from '@/core/barcode';
import type { LastSave, Trouble } from '@/core/entry';
import type { Location } from '@/core/location';
import type { Box } from '@/core/placement';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { CameraButton, CameraCaption } from '@/ui/components/CameraControls';
import { CameraNotice, type CameraState } from '@/ui/components/CameraNotice';
import { CameraPreview } from '@/ui/components/CameraPreview';
import { CameraToggles, type Toggles } from '@/ui/components/CameraToggles';
import { KeyCatcher, type KeyCatcherProps } from '@/ui/components/KeyCatcher';
import { LastSaveLine } from '@/ui/components/LastSaveLine';
import { Message } from '@/ui/components/Message';
import { SavedToast } from '@/ui/components/SavedToast';
import { ScanFrame } from '@/ui/components/ScanFrame';
import { layout, overCamera, space, target } from '@/ui/theme';

export interface ScannerProps {
  camera: { state: CameraState; onAction(): void; onFailure(): void };
  keyCatcher: KeyCatcherProps;
  location: Location;
  toggles: Toggles;
  zoom: number;
  /** What a hardware scanner has typed so far. */
  partialCode: Watchable<string>;
  trouble: Trouble | null;
  lastSave: LastSave | null;
  saves: number;
  onScan(result: BarcodeScanningResult): void;
  onFrame(box: Box): void;
  onUndo(): void;
  onCountAgain(): void;
  onTypeBarcode(): void;
  onChangeLocation(): void;
  onClose(): void;
}

export function Scanner(props: ScannerProps): ReactNode {
  const { camera, toggles, trouble, lastSave } = props;
  const { top, bottom } = useSafeAreaInsets();
  const running = camera.state === 'running';

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {running && (
        <CameraPreview
          torch={toggles.torch}
          zoom={props.zoom}
          onScan={props.onScan}
          onFailure={camera.onFailure}
        />
      )}
      <View
        style={[styles.overlay, { paddingTop: top + space.md, paddingBottom: bottom + space.md }]}
      >
        <View
          role="heading"
          aria-level={1}
          aria-label={strings.scanner.title}
          style={styles.heading}
        />
        <KeyCatcher {...props.keyCatcher} />
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
          <View style={[layout.row, styles.spread]}>
            <CameraButton name={strings.scanner.close} icon="close" onPress={props.onClose} />
            <CameraButton
              name={strings.scanner.changeFrom(props.location)}
              icon="place"
              text={strings.place(props.location)}
              onPress={props.onChangeLocation}
            />
          </View>

          <View style={styles.stage}>
            {camera.state === 'running' && <ScanFrame onPlaced={props.onFrame} />}
            {camera.state !== 'running' && camera.state !== 'checking' && (
              <CameraNotice state={camera.state} onAction={camera.onAction} />
            )}
            <Guidance partialCode={props.partialCode} aiming={running && !trouble} />
            <Message text={trouble && strings.explain(trouble)} occasion={trouble} />
            <SavedToast record={lastSave?.undone ? undefined : lastSave?.record} />
          </View>

          <CameraToggles {...toggles} hasCamera={running} />
          {lastSave && (
            <LastSaveLine
              lastSave={lastSave}
              onUndo={props.onUndo}
              onCountAgain={props.onCountAgain}
            />
          )}
        </ScrollView>

        <View style={styles.footer}>
          <Button
            title={strings.action.typeBarcode}
            icon="keyboard"
            onPress={props.onTypeBarcode}
            style={styles.type}
          />
          {/* Done is here when the sheet is up, so nothing here takes the second tap of a double tap. */}
          <View style={styles.tally}>
            <CameraCaption text={strings.scanner.tally(props.saves)} />
          </View>
        </View>
      </View>
    </View>
  );
}

interface GuidanceProps extends Pick<ScannerProps, 'partialCode'> {
  aiming: boolean;
}

/** Watches the code itself, so that a key redraws this line and nothing else. */
function Guidance({ partialCode, aiming }: GuidanceProps): ReactNode {
  const code = useSyncExternalStore(partialCode.subscribe, partialCode.get);
  const text = code.slice(-MAX_BARCODE_LENGTH) || (aiming && strings.scanner.aim);
  return text ? <CameraCaption text={text} /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: overCamera.ground },
  overlay: { flex: 1, gap: space.md },
  heading: { position: 'absolute' },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md },
  spread: { justifyContent: 'space-between' },
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  footer: { ...layout.row, paddingHorizontal: space.md },
  type: { flex: 1, minHeight: target.key },
  tally: { width: '36%' },
});
