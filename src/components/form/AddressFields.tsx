import type { ReactNode } from "react";
import { useFormContext, useFormState } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { splitAddress } from "../../shared/validation/address";
import { COMPACT_FONT_SCALE } from "../AppText";
import { FieldErrorText } from "./FieldErrorText";
import { TextField, type TextFieldProps } from "./TextField";

type FieldDescription = Pick<TextFieldProps, "name" | "label" | "placeholder">;

interface AddressFieldsProps {
  host: FieldDescription;
  port: FieldDescription;
  /** The field that receives the password of a pasted obsws:// link. */
  passwordName?: string;
  nextName?: string;
}

/** A host and a port side by side. Leaving the host field moves a pasted port or password to its own field. */
export function AddressFields({ host, port, passwordName, nextName }: AddressFieldsProps): ReactNode {
  const { getValues, setValue } = useFormContext<Record<string, string>>();
  const { errors, isSubmitted } = useFormState<Record<string, string>>({ name: [host.name, port.name] });
  const isStacked = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;

  function distributeAddress(): void {
    const parts = splitAddress(getValues(host.name)).value;
    if (!parts) return;
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    setValue(host.name, parts.host, options);
    if (parts.port) setValue(port.name, parts.port, options);
    if (parts.password && passwordName) setValue(passwordName, parts.password, options);
  }

  return (
    <View style={styles.fields}>
      <View style={isStacked ? styles.stack : styles.row}>
        <View style={!isStacked && styles.host}>
          <TextField
            {...host}
            keyboardType="url"
            nextName={port.name}
            isErrorHidden={!isStacked}
            onBlur={distributeAddress}
          />
        </View>
        <View style={!isStacked && styles.port}>
          <TextField {...port} keyboardType="number-pad" nextName={nextName} isErrorHidden />
        </View>
      </View>
      {!isStacked && <FieldErrorText message={errors[host.name]?.message} />}
      <FieldErrorText message={errors[port.name]?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 6 },
  row: { flexDirection: "row", alignItems: "flex-end", gap: 10 },
  stack: { gap: 10 },
  host: { flex: 7 },
  port: { flex: 3 },
});
