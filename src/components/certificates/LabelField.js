import { TextField } from '../ui/TextField.js';

/** The label of a certificate, in Add and in Details. */
export function LabelField(props) {
  return (
    <TextField
      label="Label"
      isOptional
      placeholder="Storefront"
      returnKeyType="done"
      {...props}
    />
  );
}
