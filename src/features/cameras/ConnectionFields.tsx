import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useVenueSession } from "../../app/providers/sessionContext";
import { Button } from "../../components/Button";
import { Callout } from "../../components/Callout";
import { AddressFields } from "../../components/form/AddressFields";
import { FormSection } from "../../components/form/FormSection";
import { TextField } from "../../components/form/TextField";
import { ToggleRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { DEFAULT_PORTS, TRANSPORTS, type Transport, type ViscaTarget } from "../../protocols/visca/types";
import { parseAddress } from "../../shared/validation/address";
import { getDefaultFirstPresetNumber, parseCameraAddress, type CameraFields } from "./form";
import { ReplyPortWarning } from "./ReplyPortWarning";

const AS_EDIT = { shouldDirty: true };

/** The address, the transport, and the test that finds the transport. */
export function ConnectionFields({ isNewCamera }: { isNewCamera: boolean }): ReactNode {
  const { t } = useTranslation();
  const { cameras } = useVenueSession();
  const { getValues, setValue, trigger } = useFormContext<CameraFields>();
  const [transport, host] = useWatch<CameraFields, ["transport", "host"]>({ name: ["transport", "host"] });
  const [unmountController] = useState(() => new AbortController());
  const test = useMutation({
    mutationFn: (target: ViscaTarget) => cameras.detectTransport(target, unmountController.signal),
  });
  useEffect(() => () => unmountController.abort(), [unmountController]);

  function changeTransport(nextTransport: Transport): void {
    // Values that merely follow the previous transport follow the next one. Stored presets keep their numbers.
    if (isNewCamera && getValues("firstPresetNumber") === getDefaultFirstPresetNumber(transport)) {
      setValue("firstPresetNumber", getDefaultFirstPresetNumber(nextTransport), AS_EDIT);
    }
    if (getValues("port") === String(DEFAULT_PORTS[transport])) setValue("port", "", AS_EDIT);
    setValue("transport", nextTransport, AS_EDIT);
  }

  function applyDetectedTarget(target: ViscaTarget | null): void {
    if (!target) return;
    changeTransport(target.transport);
    setValue("port", String(target.port), AS_EDIT);
  }

  function startTest(): void {
    const fields = getValues();
    const endpoint = parseAddress(fields, DEFAULT_PORTS[transport]).value;
    const address = parseCameraAddress(fields.address).value;
    void trigger(["host", "port", "address"]);
    if (!endpoint || !address) return;
    setValue("host", endpoint.host, AS_EDIT);
    if (endpoint.port !== DEFAULT_PORTS[transport]) setValue("port", String(endpoint.port), AS_EDIT);
    test.mutate({ ...endpoint, address, transport }, { onSuccess: applyDetectedTarget });
  }

  const hasResult = test.isSuccess && test.variables.host === host;
  const detected = hasResult ? test.data : null;
  return (
    <FormSection title={t("cameras.connectionSection")} hint={t("cameras.connectionHint")}>
      <AddressFields
        host={{ name: "host", label: t("cameras.host"), placeholder: t("cameras.hostPlaceholder") }}
        port={{ name: "port", label: t("common.port"), placeholder: String(DEFAULT_PORTS[transport]) }}
        nextName="address"
      />
      <TextField name="address" label={t("cameras.address")} placeholder="1" keyboardType="number-pad" />
      <Button
        title={t(test.isPending ? "cameras.testing" : "cameras.test")}
        icon="pulse-outline"
        variant="secondary"
        disabled={test.isPending}
        onPress={startTest}
      />
      {detected && (
        <Callout
          tone="healthy"
          icon="checkmark-circle"
          title={t("cameras.testPassed")}
          message={t("cameras.testPassedMessage", {
            transport: t(`cameras.transport.${detected.transport}.title`),
            port: detected.port,
          })}
        />
      )}
      {hasResult && !detected && (
        <Callout
          tone="danger"
          icon="alert-circle"
          title={t("cameras.notResponding")}
          message={t("cameras.testFailedMessage")}
        />
      )}
      <ReplyPortWarning />
      <RowGroup>
        {TRANSPORTS.map((option) => (
          <ToggleRow
            key={option}
            role="radio"
            title={t(`cameras.transport.${option}.title`)}
            detail={t(`cameras.transport.${option}.detail`)}
            isChecked={option === transport}
            disabled={test.isPending}
            onChange={() => changeTransport(option)}
          />
        ))}
      </RowGroup>
    </FormSection>
  );
}
