import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/core/counting/progress';
import type { Location } from '@/core/records/location';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Icon } from '@/ui/components/Icon';
import { Touchable } from '@/ui/components/Touchable';
import { corner, layout, space, usePalette } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

import { RoundButton } from './RoundButton';

export interface ScannerBarProps {
  location: Location;
  progress: Watchable<Progress>;
  vibration: boolean;
  onVibration(on: boolean): void;
  onLocation(): void;
  onClose(): void;
}

/** A longer name is set smaller, to fit on two lines. */
const LONG_NAME = 20;

const words = strings.scanner;

export function ScannerBar({ location, vibration, ...props }: ScannerBarProps): ReactNode {
  const { card, line } = usePalette();
  const name = strings.place(location);
  return (
    <View style={layout.row}>
      <RoundButton name={words.close} icon="close" onPress={props.onClose} />
      <Touchable
        aria-label={words.changeFrom(location)}
        onPress={props.onLocation}
        style={[styles.location, { backgroundColor: card, borderColor: line }]}
      >
        <Icon name="place" size={20} />
        <View style={layout.fill}>
          <AppText size={name.length > LONG_NAME ? 'tag' : 'strong'} numberOfLines={2}>
            {name}
          </AppText>
          <Tally progress={props.progress} />
        </View>
        <Icon name="expand" size={20} />
      </Touchable>
      <RoundButton
        name={words.vibration}
        icon={vibration ? 'vibration' : 'vibrationOff'}
        on={vibration}
        onPress={() => props.onVibration(!vibration)}
      />
    </View>
  );
}

function Tally({ progress }: Pick<ScannerBarProps, 'progress'>): ReactNode {
  return (
    <AppText size="small" tone="muted" numberOfLines={1}>
      {useWatchable(progress, ({ tally }) => tally && strings.tally(tally))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  location: {
    ...layout.row,
    flex: 1,
    gap: space.sm - 2,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: corner.sheet,
  },
});
