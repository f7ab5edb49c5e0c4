import type { ReactNode } from 'react';

import type { Problem } from '@/core/problem';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Field, type FieldBinding } from '@/ui/components/Field';
import { Prompt, PromptButtons } from '@/ui/components/Prompt';

export interface TypeBarcodeProps {
  shown: boolean;
  field: FieldBinding;
  problem: Problem | null;
  onContinue(): void;
  onUseKeypad(): void;
  onCancel(): void;
}

/** Type Barcode with the system's keyboard. */
export function TypeBarcode({ shown, field, problem, ...props }: TypeBarcodeProps): ReactNode {
  return (
    <Prompt title={strings.typeBarcode.title} closed={!shown}>
      <Field
        name={strings.field.barcode}
        field={field}
        autoFocus
        keyboardType="ascii-capable"
        enterKeyHint="go"
        error={problem && strings.explain(problem)}
      />
      <PromptButtons onCancel={props.onCancel}>
        <Button title={strings.action.continue} onPress={props.onContinue} />
      </PromptButtons>
      <Button title={strings.typeBarcode.digits} look="link" onPress={props.onUseKeypad} />
    </Prompt>
  );
}
