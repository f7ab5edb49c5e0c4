import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Caption, Progress } from '@/core/counting/notice';
import type { Location } from '@/core/records/location';
import type { Watchable } from '@/core/store';
import { strings } from '@/i18n/strings';
import { corner, layout, overCamera, space, useLook } from '@/ui/theme';
import { useWatchable } from '@/ui/useWatchable';

import { AppText } from './AppText';
import { ScannerCaption } from './Guidance';
import { Icon, type IconName } from './Icon';
import { useKeySize } from './Keypad';
import { SavedToast } from './SavedToast';
import { Touchable } from './Touchable';

export interface ScannerFootProps {
  location: Location;
  caption: Watchable<Caption>;
  progress: Watchable<Progress>;
  actions: Record<'openTyping' | 'openLocation', () => void>;
}

/** A longer name is set smaller. */
const LONGEST_TITLE = 18;

/**
 * The part of the Scanner that the keypad covers. A quantity tapped blind after a missed scan lands
 * here, so nothing lies under a digit or Done. The two buttons lie under + and Backspace.
 */
export function ScannerFoot({ location, caption, progress, actions }: ScannerFootProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { width, height, sideHeight } = useKeySize();
  const place = strings.place(location);
  return (
    <View style={[styles.foot, { paddingBottom: bottom + space.md }]}>
      <View style={styles.row}>
        <View style={styles.news}>
          <SavedToast progress={progress} />
          <ScannerCaption caption={caption} />
        </View>
        <Tile
          title={strings.action.typeBarcode}
          icon="keyboard"
          main
          size={{ width, height: sideHeight }}
          onPress={actions.openTyping}
        />
      </View>
      <View style={styles.row}>
        <Tile
          name={strings.scanner.changeFrom(location)}
          title={strings.scanner.change}
          icon="place"
          size={{ width, height }}
          onPress={actions.openLocation}
        />
        <View style={styles.place}>
          <AppText size={place.length > LONGEST_TITLE ? 'tag' : 'title'} style={styles.ink}>
            {place}
          </AppText>
          <Tally progress={progress} />
        </View>
      </View>
    </View>
  );
}

function Tally({ progress }: Pick<ScannerFootProps, 'progress'>): ReactNode {
  return (
    <AppText size="note" style={styles.ink}>
      {useWatchable(progress, ({ tally }) => tally && strings.scanner.tally(tally))}
    </AppText>
  );
}

interface TileProps {
  title: string;
  name?: string;
  icon: IconName;
  main?: boolean;
  size: { width: number; height: number };
  onPress(): void;
}

function Tile({ title, name, icon, main, size, onPress }: TileProps): ReactNode {
  const { ground, palette } = useLook();
  const tone = main ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={name}
      onPress={onPress}
      style={[styles.tile, ground[main ? 'accent' : 'accentWash'], size]}
    >
      <Icon name={icon} color={palette[tone]} />
      <AppText
        testID="fixed-size"
        size="tag"
        tone={tone}
        maxFontSizeMultiplier={1.2}
        style={layout.centredText}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: space.md, gap: space.sm },
  row: { ...layout.row, alignItems: 'flex-end' },
  news: { flex: 1, gap: space.xs },
  tile: { alignItems: 'center', paddingHorizontal: space.xs, borderRadius: corner.control },
  place: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: corner.control,
    backgroundColor: overCamera.scrim,
  },
  ink: { color: overCamera.ink },
});
