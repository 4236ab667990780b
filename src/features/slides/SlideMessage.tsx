import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Button, type ButtonProps } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import type { IconName } from "../../components/Icon";
import { StateMessage } from "../../components/StateMessage";

export interface SlideMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** The last is the main action. */
  actions: ButtonProps[];
  isEmbedded: boolean;
}

/** A state without slides: the full template, or a card in a side column. */
export function SlideMessage({ actions, isEmbedded, ...content }: SlideMessageProps): ReactNode {
  const buttons = actions.map((action, index) => (
    <Button key={action.title} variant={index === actions.length - 1 ? "primary" : "secondary"} {...action} />
  ));
  const buttonRow = buttons.length > 0 && <ButtonRow>{buttons}</ButtonRow>;
  if (!isEmbedded) return <StateMessage {...content}>{buttonRow}</StateMessage>;
  return (
    <ScrollView>
      <Card style={styles.card}>
        <AppText variant="title" role="heading">
          {content.title}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {content.message}
        </AppText>
        {buttonRow}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.md, gap: GAP.sm },
});
