import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GAP, usePalette } from "../app/theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { SectionHeading } from "./SectionHeading";

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with hairline separators. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  const backgroundColor = usePalette().divider;
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionHeading title={title} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.separator, { backgroundColor }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="detail" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: GAP.sm },
  card: { overflow: "hidden" },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: 14 },
  footnote: { paddingHorizontal: GAP.xs },
});
