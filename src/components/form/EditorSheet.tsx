import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { FormProvider, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { HeaderTextButton } from "../HeaderBar";
import { QueryContent } from "../QueryContent";
import { ScrollContent } from "../ScrollContent";
import { SheetLayout } from "../SheetLayout";
import type { EditorForm } from "./useEditorForm";

function CancelButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <HeaderTextButton title={t("common.cancel")} onPress={() => navigation.goBack()} />;
}

interface EditorSheetProps<Fields extends FieldValues, Value> {
  title: string;
  editor: EditorForm<Fields, Value>;
  /** Replaces "Save". */
  saveTitle?: string;
  children: ReactNode;
}

/** A form sheet with Cancel on the left and Save on the right, for content that scrolls by itself. */
export function EditorFrame<Fields extends FieldValues, Value>({
  title,
  editor,
  saveTitle,
  children,
}: EditorSheetProps<Fields, Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout
      title={title}
      leading={<CancelButton />}
      trailing={
        <HeaderTextButton
          title={saveTitle ?? t("common.save")}
          isBold
          disabled={editor.isSaving}
          onPress={editor.submit}
        />
      }
    >
      <FormProvider {...editor.form}>{children}</FormProvider>
    </SheetLayout>
  );
}

/** An `EditorFrame` around one scrolling column of fields. */
export function EditorSheet<Fields extends FieldValues, Value>({
  children,
  ...props
}: EditorSheetProps<Fields, Value>): ReactNode {
  return (
    <EditorFrame {...props}>
      <ScrollContent>{children}</ScrollContent>
    </EditorFrame>
  );
}

interface EditorLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows an empty sheet until the values that an editor starts from have been read. */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <SheetLayout title={title} leading={<CancelButton />} trailing={null}>
      <QueryContent query={query}>{children}</QueryContent>
    </SheetLayout>
  );
}
