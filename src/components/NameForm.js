import { useState } from "react";

import { Confirmation } from "./Confirmation.js";
import { TextField } from "./TextField.js";

/**
 * The body of a dialog that names a snippet. It stays open while there is an error.
 *
 * @param {{ onSubmit: (name: string) => Promise<string | null> }} props `onSubmit` resolves to the error.
 */
export function NameForm({ initialName, action, onSubmit, onClose }) {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState(null);
  const [isSaving, setSaving] = useState(false);

  async function submit() {
    if (isSaving) return;
    setSaving(true);
    const problem = await onSubmit(name);
    setSaving(false);
    if (problem) setError(problem);
    else onClose();
  }

  function change(text) {
    setName(text);
    setError(null);
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        error={error}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        onChangeText={change}
        onSubmitEditing={submit}
      />
      <Confirmation
        action={action}
        kind="primary"
        disabled={isSaving}
        onConfirm={submit}
        onCancel={onClose}
      />
    </>
  );
}
