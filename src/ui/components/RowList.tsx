import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, space, target } from '@/ui/theme';

import { AppText } from './AppText';
import { Card, Rule } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Row {
  title: string;
  /** Said at the row's end, or under its title if there is no room. */
  detail?: string;
  onPress(): void;
}

interface RowListProps {
  heading: string;
  icon: IconName;
  rows: Row[];
}

/** A heading over a card of rows to tap. Nothing, without rows. */
export function RowList({ heading, icon, rows }: RowListProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText size="label" tone="muted" style={styles.heading}>
        {heading}
      </AppText>
      <Card divided>
        {rows.map(({ title, detail, onPress }, i) => (
          <Fragment key={title}>
            {i > 0 && <Rule />}
            <Touchable onPress={onPress} style={styles.row}>
              <Icon name={icon} tone="muted" size={20} />
              <View style={styles.words}>
                <AppText size="strong">{title}</AppText>
                {detail && (
                  <AppText size="note" tone="muted">
                    {detail}
                  </AppText>
                )}
              </View>
              {detail && <Icon name="open" tone="muted" size={20} />}
            </Touchable>
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, marginTop: space.sm },
  heading: { paddingHorizontal: space.xs },
  row: {
    ...layout.row,
    minHeight: target.key - 2,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  words: { ...layout.wrap, flex: 1, justifyContent: 'space-between', rowGap: 0 },
});
