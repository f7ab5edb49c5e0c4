import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, space, type Tone } from '@/ui/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionProps extends Omit<TouchableProps, 'children'> {
  title: string;
  icon: IconName;
  tone?: Tone;
}

/** One line of a menu or of a list to choose from. */
export function Option({ title, icon, tone = 'ink', ...rest }: OptionProps): ReactNode {
  return (
    <Touchable {...rest} style={styles.option}>
      <Icon name={icon} size={20} tone={tone === 'ink' ? 'muted' : tone} />
      <AppText tone={tone} style={layout.shrink}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { ...layout.row, justifyContent: 'flex-start', gap: space.md, paddingVertical: space.xs },
});
