import type { ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n/strings';
import { layout } from '@/ui/theme';

import { BareInput, type FieldBinding } from './Field';

/** A field above the page, out of sight, since only a focused field receives a hardware scanner's keys. */
export function KeyCatcher({ field }: { field: FieldBinding }): ReactNode {
  return (
    <View style={[layout.offScreen, layout.row]}>
      <BareInput name={strings.scanner.hardware} {...field} />
    </View>
  );
}
