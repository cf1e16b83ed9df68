import { useState } from 'react';
import { nameSchema } from '../../model/names.js';
import PillButton from './PillButton.js';
import Sheet from './Sheet.js';
import TextField from './TextField.js';

/** Asks for the name of a project or program. `children` stand below the field. */
export default function NameSheet({
  title,
  initialName,
  submitLabel,
  onSubmit,
  onClose,
  children,
}) {
  const [text, setText] = useState(initialName);
  const { data: name, error } = nameSchema.safeParse(text);

  function handleSubmit() {
    if (error) return;
    onClose();
    onSubmit(name);
  }

  const submitButton = (
    <PillButton label={submitLabel} tone="main" disabled={Boolean(error)} onPress={handleSubmit} />
  );
  return (
    <Sheet title={title} action={submitButton} holdsTyping={text !== initialName} onClose={onClose}>
      <TextField
        label="Name"
        value={text}
        error={error?.issues[0].message}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      {children}
    </Sheet>
  );
}
