import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Location } from '@/core/records/location';
import { strings } from '@/i18n/strings';
import { corner, space, useLook, type Tone } from '@/ui/theme';

import { AppText, type AppTextProps } from './AppText';

interface PillProps extends AppTextProps {
  ground?: Tone;
}

export function Pill({ ground = 'well', size = 'tag', style, ...rest }: PillProps): ReactNode {
  const wash = useLook().ground[ground];
  return <AppText {...rest} size={size} style={[styles.pill, wash, style]} />;
}

/** Grey for no location, so that it differs from a place that is called "No location". */
export function LocationPill({ location, ...rest }: PillProps & { location: Location }): ReactNode {
  return (
    <Pill ground={location ? 'accentWash' : 'well'} tone={location ? 'accent' : 'muted'} {...rest}>
      {strings.place(location)}
    </Pill>
  );
}

export function CautionPill({ text }: { text: string }): ReactNode {
  return (
    <Pill ground="caution" tone="onCaution">
      {text}
    </Pill>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.sm + 2,
    paddingVertical: 2,
    borderRadius: corner.control,
    overflow: 'hidden',
  },
});
