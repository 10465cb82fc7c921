import { skipToken } from "@reduxjs/toolkit/query";
import { router, useLocalSearchParams } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  type AppointmentRead,
  useGetCenterQuery,
  useGetVisitOverviewQuery,
} from "@/shared/api/generated";
import { useSelectedAccount } from "@/shared/api/use-accounts";
import { Banner, EmptyState, HelpLine, QueryState, Screen } from "@/shared/components";

import { BookingForm } from "../components/booking-form";
import { BookingResult } from "../components/booking-result";
import { RescheduleAction } from "../components/reschedule-action";
import { SlotPickerSkeleton } from "../components/slot-picker";
import { VisitDetails } from "../components/visit-details";
import { type BookingParams, resolveBookingTarget } from "../lib/booking-target";

export function BookVisitScreen(): ReactElement {
  const { t } = useTranslation("visits");
  const params = useLocalSearchParams<BookingParams>();
  const { account, query: accountsQuery } = useSelectedAccount(params.accountId);
  const overviewQuery = useGetVisitOverviewQuery(account ? { accountId: account.id } : skipToken);
  const centerQuery = useGetCenterQuery(
    params.centerId ? { centerId: params.centerId } : skipToken,
  );
  const [bookedVisit, setBookedVisit] = useState<AppointmentRead>();
  if (bookedVisit) return <BookingResult visit={bookedVisit} />;

  const overview = overviewQuery.currentData;
  const target = overview && resolveBookingTarget(overview, params);
  const isUsualCenter = !params.centerId || params.centerId === target?.center?.id;
  const isCenterLoading = !isUsualCenter && centerQuery.isLoading;

  if (account && overview && target && !target.duplicate && !isCenterLoading) {
    return (
      <BookingForm
        account={account}
        kind={target.kind}
        movedVisit={target.movedVisit}
        initialCenter={isUsualCenter ? target.center : centerQuery.currentData}
        initialSlotId={params.slotId}
        initialReminders={overview.defaultReminders}
        onBooked={setBookedVisit}
      />
    );
  }

  // The cached overview may predate a cancellation, so a refusal waits for the fresh one.
  const isLoading = isCenterLoading || overviewQuery.isFetching;
  return (
    <Screen title={t("booking.title")}>
      {isLoading ? (
        <SlotPickerSkeleton />
      ) : (
        <QueryState<unknown>
          query={account ? overviewQuery : accountsQuery}
          skeleton={<SlotPickerSkeleton />}
        >
          {() => (target?.duplicate ? <AlreadyBooked visit={target.duplicate} /> : <Unavailable />)}
        </QueryState>
      )}
    </Screen>
  );
}

function AlreadyBooked({ visit }: { visit: AppointmentRead }): ReactElement {
  const { t } = useTranslation("visits");
  return (
    <>
      <Banner tone="success" title={t("booking.alreadyBooked")} />
      <VisitDetails visit={visit} cardFooter={<RescheduleAction visit={visit} />} />
    </>
  );
}

function Unavailable(): ReactElement {
  const { t } = useTranslation("visits");
  return (
    <EmptyState
      icon={CalendarX}
      title={t("booking.unavailableTitle")}
      message={t("booking.unavailableMessage")}
      action={{
        label: t("booking.viewVisits"),
        onPress: () => {
          router.dismissTo("/visits");
        },
      }}
    >
      <HelpLine />
    </EmptyState>
  );
}
