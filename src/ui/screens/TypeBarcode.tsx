import type { ReactNode } from 'react';

import type { Problem } from '@/core/problem';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Cover } from '@/ui/components/Cover';
import { Field, type FieldBinding } from '@/ui/components/Field';
import { Page } from '@/ui/components/Page';

export interface TypeBarcodeProps {
  field: FieldBinding;
  problem: Problem | null;
  onContinue(): void;
  onUseKeypad(): void;
  onCancel(): void;
}

const words = strings.typeBarcode;

/** Type Barcode with the system's keyboard. */
export function TypeBarcode({ field, problem, ...props }: TypeBarcodeProps): ReactNode {
  const exit = { title: strings.action.cancel, onPress: props.onCancel };
  return (
    <Cover name={words.title} onEscape={props.onCancel}>
      <Page header={{ title: words.title, exit }} keepsKeyboard>
        <Field
          {...field}
          name={strings.field.barcode}
          autoFocus
          keyboardType="ascii-capable"
          enterKeyHint="go"
          help={words.help}
          error={problem && strings.explain(problem)}
        />
        <Button title={strings.action.continue} tall onPress={props.onContinue} />
        <Button title={words.digits} look="link" onPress={props.onUseKeypad} />
      </Page>
    </Cover>
  );
}
