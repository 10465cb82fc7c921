import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AccountRead, VisitKind, VisitOffer, VisitOverview } from "@/shared/api/generated";
import {
  Button,
  Card,
  EmptyState,
  HelpLine,
  IconTile,
  ListRow,
  Section,
  Text,
} from "@/shared/components";

import { useVisitText } from "../lib/use-visit-text";
import { getVisitNameKey, VISIT_ICONS } from "../lib/visit-kinds";
import { LockoutBanner } from "./lockout-banner";
import { OpenVisit } from "./open-visit";
import { ServiceDates } from "./service-dates";

function openBooking(accountId: string, kind: VisitKind, slotId?: string): void {
  router.navigate({ pathname: "/book-visit", params: { accountId, kind, slotId } });
}

interface AccountVisitsProps {
  account: AccountRead;
  overview: VisitOverview;
}

/** Everything on the Visits tab above the past visits. */
export function AccountVisits({ account, overview }: AccountVisitsProps): ReactElement {
  const { t } = useTranslation("visits");
  const { openVisits, bookableKinds, offer } = overview;
  const { nextServiceOn, lockoutOn } = account;
  const isSuspended = account.status === "suspended";
  const neededKind = bookableKinds.find((kind) => kind !== "removal");

  return (
    <>
      <LockoutBanner account={account} openVisits={openVisits} />
      {openVisits.map((visit) => (
        <OpenVisit key={visit.id} visit={visit} account={account} />
      ))}
      {neededKind && <BookingCard account={account} kind={neededKind} offer={offer} />}
      {!neededKind && openVisits.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title={t("list.noVisitTitle")}
          message={t(isSuspended ? "list.suspended" : "list.nothingToBook")}
          action={
            isSuspended
              ? undefined
              : { label: t("list.findCenter"), onPress: () => router.navigate("/centers") }
          }
        >
          <HelpLine />
        </EmptyState>
      )}
      {(nextServiceOn !== null || lockoutOn !== null || bookableKinds.includes("removal")) && (
        <Section title={t("list.serviceTitle")}>
          <ServiceDates account={account} />
          {bookableKinds.includes("removal") && (
            <ListRow
              icon={VISIT_ICONS.removal}
              title={t("bookActions.removal")}
              subtitle={t("list.removalHint")}
              onPress={() => {
                openBooking(account.id, "removal");
              }}
            />
          )}
        </Section>
      )}
    </>
  );
}

interface BookingCardProps {
  account: AccountRead;
  kind: VisitKind;
  offer: VisitOffer | null;
}

function BookingCard({ account, kind, offer }: BookingCardProps): ReactElement {
  const { t } = useTranslation("visits");
  const { formatVisitTime } = useVisitText();
  const message = offer?.earliestSlot
    ? t("list.offer", {
        center: offer.center.name,
        time: formatVisitTime(offer.earliestSlot.startsAt, offer.center.timeZone),
      })
    : t("list.noVisitMessage");

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={VISIT_ICONS[kind]} tone="primary" />
        <View className="flex-1">
          <Text variant="section">
            {t(kind === "calibration" ? "list.noCalibrationTitle" : "list.noVisitTitle")}
          </Text>
          <Text variant="label" tone="secondary">
            {message}
          </Text>
        </View>
      </View>
      <Button
        label={t(`bookActions.${getVisitNameKey({ kind, programType: account.programType })}`)}
        onPress={() => {
          openBooking(account.id, kind, offer?.earliestSlot?.id);
        }}
      />
    </Card>
  );
}
