import { Image } from "expo-image";
import * as Linking from "expo-linking";
import Camera from "lucide-react-native/icons/camera";
import File from "lucide-react-native/icons/file";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ChecklistItem } from "@/shared/api/generated";
import {
  Banner,
  Button,
  IconTile,
  ListRow,
  OfflineLine,
  Sheet,
  Spinner,
  Text,
} from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { canShowAsImage } from "../lib/file-types";
import { useFileDescription } from "../lib/use-file-description";
import type { UploadFlow, UploadStep } from "../lib/use-upload-flow";

const SOURCES = [
  { source: "camera", icon: Camera },
  { source: "library", icon: ImageIcon },
  { source: "files", icon: File },
] as const;

interface UploadSheetProps {
  flow: UploadFlow;
  checklist: ChecklistItem[] | undefined;
}

interface StepProps<Name> {
  flow: UploadFlow;
  step: Extract<UploadStep, { name: Name }>;
}

export function UploadSheet({ flow, checklist }: UploadSheetProps): ReactElement {
  const { t } = useTranslation("documents");
  const { step } = flow;
  const hint = checklist?.find(({ docType }) => docType === step?.target.docType)?.hint;

  return (
    <Sheet isOpen={step !== null} onClose={flow.close} title={step?.target.title ?? ""}>
      {step?.name === "source" && hint ? <Text tone="secondary">{hint}</Text> : null}
      {step?.name === "source" && <SourceStep flow={flow} step={step} />}
      {step?.name === "preparing" && (
        <View className="h-52 items-center justify-center gap-3">
          <Spinner size="large" />
          <Text tone="secondary">{t("preview.preparing")}</Text>
        </View>
      )}
      {step?.name === "preview" && <PreviewStep flow={flow} step={step} />}
    </Sheet>
  );
}

function SourceStep({ flow, step: { target, problem } }: StepProps<"source">): ReactElement {
  const { t } = useTranslation("documents");
  const isCameraDenied = problem === "cameraDenied";

  return (
    <View>
      {problem && (
        <View className="my-2">
          {isCameraDenied ? (
            <Banner
              tone="warning"
              icon={Camera}
              message={t("source.cameraDenied")}
              action={{ label: t("source.openSettings"), onPress: Linking.openSettings }}
            />
          ) : (
            <Banner tone="danger" icon={TriangleAlert} message={t(`problems.${problem}`)} />
          )}
        </View>
      )}
      {SOURCES.filter(({ source }) => source !== "camera" || !isCameraDenied).map(
        ({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`source.${source}`)}
            onPress={() => flow.pick(target, source)}
          />
        ),
      )}
    </View>
  );
}

function PreviewStep({
  flow,
  step: { target, file, pickedName },
}: StepProps<"preview">): ReactElement {
  const { t } = useTranslation("documents");
  const isOnline = useIsOnline();
  const description = useFileDescription()(file.mimeType, file.sizeBytes);
  const isImageShown = canShowAsImage(file.mimeType);

  return (
    <View className="gap-3">
      <Text tone="secondary">{t(isImageShown ? "preview.hint" : "preview.fileHint")}</Text>
      {!isImageShown ? (
        <View accessible className="items-center gap-1 rounded-lg bg-muted p-5">
          <IconTile icon={FileText} tone="primary" size="lg" />
          <Text variant="bodyStrong" className="mt-2 text-center" numberOfLines={2}>
            {pickedName ?? target.title}
          </Text>
          <Text variant="label" tone="secondary">
            {description}
          </Text>
        </View>
      ) : (
        <View className="h-72 overflow-hidden rounded-lg bg-muted">
          <Image
            source={file.uri}
            accessible
            accessibilityLabel={t("preview.photo")}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <OfflineLine message={t("offline")} />
      <View className="gap-1">
        <Button
          label={t("preview.upload")}
          isDisabled={!isOnline}
          onPress={() => flow.confirm(target, file)}
        />
        <Button
          variant="text"
          label={t("preview.chooseAnother")}
          onPress={() => flow.start(target)}
        />
      </View>
    </View>
  );
}
