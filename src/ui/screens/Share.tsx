import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { DELIMITERS, type Delimiter } from '@/core/csv';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Card, Fact } from '@/ui/components/Card';
import { LocationFilterChip, type LocationChoice } from '@/ui/components/LocationFilterChip';
import { Message } from '@/ui/components/Message';
import { Page } from '@/ui/components/Page';
import { ReadFailed } from '@/ui/components/Signpost';
import { Touchable } from '@/ui/components/Touchable';
import { Words } from '@/ui/components/Words';
import { layout, space, target, usePalette } from '@/ui/theme';

export interface ShareProps {
  records: number | undefined;
  failed: boolean;
  location: LocationChoice;
  delimiter: Delimiter;
  protect: boolean;
  busy: boolean;
  failure: keyof typeof strings.share.failure | null;
  onDelimiter(delimiter: Delimiter): void;
  onProtect(on: boolean): void;
  onExport(): void;
  onRetry(): void;
}

const words = strings.share;

export function Share(props: ShareProps): ReactNode {
  const { records, failure, protect } = props;
  const palette = usePalette();
  const footer = (
    <>
      <Message text={failure && words.failure[failure]} />
      <Button
        title={words.export}
        icon="share"
        disabled={!records}
        busy={props.busy}
        onPress={props.onExport}
        style={styles.export}
      />
    </>
  );
  return (
    <Page footer={footer}>
      {props.failed && <ReadFailed onRetry={props.onRetry} />}
      {records !== undefined && (
        <Card>
          <Fact label={words.toExport} value={strings.records(records)} size="figure" />
          {records === 0 ? (
            <Words tone="muted">{words.nothing}</Words>
          ) : (
            <LocationFilterChip {...props.location} />
          )}
        </Card>
      )}
      <Card>
        <View role="radiogroup" aria-label={words.delimiter} style={layout.stack}>
          <Words aria-hidden size="label" tone="muted">
            {words.delimiter}
          </Words>
          <View style={layout.wrap}>
            {DELIMITERS.map((delimiter) => (
              <Button
                key={delimiter}
                role="radio"
                aria-checked={delimiter === props.delimiter}
                title={words.delimiters[delimiter]}
                icon={delimiter === props.delimiter ? 'check' : undefined}
                look={delimiter === props.delimiter ? 'chosen' : 'plain'}
                onPress={() => props.onDelimiter(delimiter)}
                style={styles.choice}
              />
            ))}
          </View>
        </View>
        <View style={layout.row}>
          {/* The words widen the switch's target. Screen readers get the switch itself. */}
          <Touchable
            role={undefined}
            accessible={false}
            tabIndex={-1}
            onPress={() => props.onProtect(!protect)}
            style={styles.switchText}
          >
            <Words size="strong">{words.protect}</Words>
            <Words size="note" tone="muted">
              {words.protectHelp}
            </Words>
          </Touchable>
          <Switch
            aria-label={words.protect}
            value={protect}
            onValueChange={props.onProtect}
            trackColor={{ false: palette.fieldLine, true: palette.accent }}
            {...thumb(palette.knob)}
          />
        </View>
      </Card>
    </Page>
  );
}

/** Browsers take the colour of a thumb that is on from a prop of their own. */
const thumb = (color: string): object => ({ thumbColor: color, activeThumbColor: color });

const styles = StyleSheet.create({
  export: { minHeight: target.key },
  choice: { flexGrow: 1 },
  switchText: { flex: 1, gap: space.xs },
});
