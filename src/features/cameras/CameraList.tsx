import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../app/theme";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { ScrollContent } from "../../components/ScrollContent";
import { formatAddress } from "../../shared/validation/address";
import { useCameraDeletion } from "./hooks";
import { NoCamerasMessage } from "./NoCamerasMessage";
import type { Camera } from "./types";

export function CameraList({ cameras }: { cameras: Camera[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAndDelete = useCameraDeletion();
  if (cameras.length === 0) return <NoCamerasMessage />;
  return (
    <ScrollContent>
      <RowGroup>
        {cameras.map((camera) => (
          <View key={camera.id} style={styles.row}>
            <View style={styles.summary}>
              <ListRow
                icon="videocam-outline"
                title={camera.name}
                detail={formatAddress(camera)}
                onPress={() => navigation.navigate("CameraEditor", { cameraId: camera.id })}
              />
            </View>
            <IconButton
              icon="trash-outline"
              size={20}
              color="danger"
              label={t("cameras.deleteNamed", { name: camera.name })}
              onPress={() => void confirmAndDelete(camera)}
            />
          </View>
        ))}
      </RowGroup>
      <Button title={t("cameras.add")} icon="add" onPress={() => navigation.navigate("CameraEditor", {})} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: GAP.xs },
  summary: { flex: 1 },
});
