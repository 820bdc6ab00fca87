import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';

interface AutosaveFormProps<Value> {
  /** JSON data. */
  value: Value;
  /** Resolves to whether `value` was stored. */
  onSave: (value: Value) => Promise<boolean>;
  /** Makes Done save `value` even when the user has not changed it. */
  isInitiallyUnsaved?: boolean;
  hasError?: boolean;
  onDone: () => void;
}

/** Saves `value` on every change. Its Done button leaves the form open until a save succeeds. */
export function AutosaveForm<Value>({
  value,
  onSave,
  isInitiallyUnsaved = false,
  hasError,
  onDone,
  children,
}: PropsWithChildren<AutosaveFormProps<Value>>): ReactElement {
  const { t } = useTranslation();
  const valueJson = JSON.stringify(value);
  const previousValueJson = useRef(valueJson);
  const isDirty = useRef(isInitiallyUnsaved);

  useEffect(() => {
    if (valueJson !== previousValueJson.current) {
      previousValueJson.current = valueJson;
      isDirty.current = true;
      void onSave(value);
    }
  });

  async function finishEditing() {
    if (!isDirty.current || (await onSave(value))) {
      onDone();
    }
  }

  return (
    <>
      {children}
      <Button label={t('common.done')} isDisabled={hasError} onPress={finishEditing} />
    </>
  );
}
