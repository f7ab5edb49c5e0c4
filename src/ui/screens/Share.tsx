import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DELIMITERS, type Delimiter } from '@/core/export/csv';
import type { Summary } from '@/core/records/totals';
import type { ExportOutcome } from '@/core/export/outcome';
import { strings } from '@/i18n/strings';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card, Fact } from '@/ui/components/Card';
import { LocationFilterChip, type LocationChoice } from '@/ui/components/LocationFilterChip';
import { Message } from '@/ui/components/Message';
import { Page } from '@/ui/components/Page';
import { ReadFailed } from '@/ui/components/StatusPanel';
import { LossNote, SpanNote, type LossNoteProps } from '@/ui/components/StockNotes';
import { SwitchRow } from '@/ui/components/SwitchRow';
import { layout } from '@/ui/theme';

export interface ShareProps extends LossNoteProps {
  summary: Summary | undefined;
  /** All the records there are, when only some are chosen. */
  outOf: number | undefined;
  failed: boolean;
  location: LocationChoice;
  delimiter: Delimiter;
  protect: boolean;
  busy: boolean;
  outcome: ExportOutcome | null;
  onDelimiter(delimiter: Delimiter): void;
  onProtect(on: boolean): void;
  onExport(): void;
  /** Null where the share sheet can keep a file by itself. */
  onSaveToFolder: (() => void) | null;
  onRetry(): void;
}

const words = strings.share;

export function Share(props: ShareProps): ReactNode {
  const { summary, outcome, onSaveToFolder } = props;
  const records = summary?.records;
  const footer = (
    <>
      <Message text={outcome && 'error' in outcome ? words.failure[outcome.status] : null} />
      <Message
        look="note"
        text={outcome && 'rows' in outcome ? words.made[outcome.status](outcome) : null}
      />
      <Button
        title={words.export}
        icon="share"
        disabled={!records}
        busy={props.busy}
        tall
        onPress={props.onExport}
      />
      {onSaveToFolder && (
        <Button
          title={words.saveToFolder}
          look="plain"
          disabled={!records || props.busy}
          onPress={onSaveToFolder}
        />
      )}
    </>
  );
  return (
    <Page footer={footer}>
      {props.failed && <ReadFailed onRetry={props.onRetry} />}
      <LossNote {...props} />
      <SpanNote span={summary?.span ?? null} />
      {records !== undefined && (
        <Card>
          <Fact
            label={words.toExport}
            value={strings.records(records, props.outOf)}
            size="figure"
          />
          {records === 0 ? (
            <AppText tone="muted">{words.nothing}</AppText>
          ) : (
            <LocationFilterChip {...props.location} />
          )}
        </Card>
      )}
      <Card>
        <View role="radiogroup" aria-label={words.delimiter} style={layout.stack}>
          <AppText aria-hidden size="label" tone="muted">
            {words.delimiter}
          </AppText>
          <View style={layout.wrap}>
            {DELIMITERS.map((delimiter) => (
              <Button
                key={delimiter}
                role="radio"
                aria-checked={delimiter === props.delimiter}
                title={words.delimiters[delimiter]}
                icon={delimiter === props.delimiter ? 'check' : undefined}
                look={delimiter === props.delimiter ? 'soft' : 'plain'}
                onPress={() => props.onDelimiter(delimiter)}
                style={styles.choice}
              />
            ))}
          </View>
        </View>
        <SwitchRow
          title={words.protect}
          help={words.protectHelp}
          on={props.protect}
          onChange={props.onProtect}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1 },
});
